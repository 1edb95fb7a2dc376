"""Describes a field that a column can be mapped to, and parses the common kinds of cell."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from django.db.models import TextChoices
from inflection import camelize

from wrenchline.imports.text import clean_line, normalise_keyword


class InvalidCellError(ValueError):
    """Carries the message that the user sees beside the cell's row, column and value."""


@dataclass(frozen=True)
class ImportField:
    name: str
    label: str
    hint: str
    parse_cell: Callable[[str], Any]
    """Converts the text of a filled cell, or raises `InvalidCellError`."""
    synonyms: str
    """Comma-separated headers that also suggest this field, in order of precedence."""
    is_required: bool = False
    """Whether a new record needs a value."""

    @property
    def api_name(self) -> str:
        return camelize(self.name, uppercase_first_letter=False)

    @cached_property
    def header_keywords(self) -> list[str]:
        return list(map(normalise_keyword, [self.label, self.name, *self.synonyms.split(",")]))


@dataclass(frozen=True)
class TextParser:
    max_length: int
    is_multiline: bool = False

    def __call__(self, text: str) -> str:
        if not self.is_multiline:
            text = clean_line(text)
        if len(text) > self.max_length:
            raise InvalidCellError(
                f"This has {len(text):,} characters. Shorten it to {self.max_length:,}."
            )
        return text


class ChoiceParser:
    """Accepts an enum member's value, its label, or one of its comma-separated `synonyms`."""

    def __init__(self, choices: type[TextChoices], synonyms: Mapping[Any, str]) -> None:
        self.message = f"Use one of these: {', '.join(map(str, choices.labels))}."
        self.values_by_keyword = {
            normalise_keyword(spelling): choice.value
            for choice in choices
            for spelling in [choice.value, str(choice.label), *synonyms.get(choice, "").split(",")]
            if spelling
        }

    def __call__(self, text: str) -> str:
        value = self.find_value(text)
        if value is None:
            raise InvalidCellError(self.message)
        return value

    def find_value(self, text: str) -> str | None:
        return self.values_by_keyword.get(normalise_keyword(text))
