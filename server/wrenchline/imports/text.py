"""Normalises cell text, and derives the keys by which it is compared."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar

ValueT = TypeVar("ValueT")

# Control characters except tab and line feed, the zero-width space and the byte-order mark.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0c-\x1f\x7f-\x9f\u200b\ufeff]")
# Excel stores a carriage return as `_x000D_`, which openpyxl does not decode.
LINE_BREAK = re.compile("(?:\r|_x000[Dd]_)\n?|[\x0b\u2028\u2029]")
NO_BREAK_SPACE = re.compile("[\xa0\u2007\u202f]")
TAB_OR_LINE_FEED = re.compile("[\t\n]")


def clean_text(text: str) -> str:
    """Return `text` trimmed, in NFC, with plain spaces and line feeds."""
    if text.isascii() and text.isprintable() and "_x" not in text:
        return text.strip()
    text = NO_BREAK_SPACE.sub(" ", LINE_BREAK.sub("\n", text))
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).strip()


def clean_line(text: str) -> str:
    """Apply `clean_text`, and join the lines with one space."""
    text = clean_text(text)
    if text.isprintable():
        return text
    return " ".join(filter(None, map(str.strip, TAB_OR_LINE_FEED.split(text))))


def build_lookup_key(text: str) -> str:
    """Return a key for a code, name or title that ignores letter case as PostgreSQL does."""
    # PostgreSQL lowers each character alone. Python differs from that for these two letters.
    return clean_line(text).replace("İ", "i").replace("Σ", "σ").lower()


def find_by_code(values_by_key: Mapping[str, ValueT], reference: str) -> ValueT | None:
    """Scripts write a numeric column with blanks as floats, so "1001.0" also finds "1001"."""
    key = build_lookup_key(reference)
    integer_key = key.removesuffix(".0")
    is_float_reference = key not in values_by_key and integer_key.isdigit()
    return values_by_key.get(integer_key if is_float_reference else key)


def normalise_keyword(text: str) -> str:
    """Reduce a header or an enum label to lower-case letters and digits without accents."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))
