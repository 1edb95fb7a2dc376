"""Parses a checklist cell, and merges it with a plan's stored steps."""

import re
from collections import defaultdict
from typing import Any
from uuid import uuid4

from wrenchline.core.limits import MAX_STEP_COUNT, MAX_STEP_TEXT_LENGTH
from wrenchline.imports.fields import InvalidCellError
from wrenchline.imports.text import build_lookup_key, clean_line

INLINE_SEPARATOR = re.compile("[;|]")
LIST_MARKER = re.compile(r"^(?:\d+[.)]|[-–*•])(?:\s+|$)")

Step = dict[str, Any]


def parse_step_texts(text: str) -> list[str]:
    """Split on line breaks, or on `;` and `|` if `text` is one line."""
    parts = text.split("\n") if "\n" in text else INLINE_SEPARATOR.split(text)
    step_texts = [step for part in parts if (step := LIST_MARKER.sub("", clean_line(part)))]
    if len(step_texts) > MAX_STEP_COUNT:
        raise InvalidCellError(f"A plan can have at most {MAX_STEP_COUNT} steps.")
    if any(len(step_text) > MAX_STEP_TEXT_LENGTH for step_text in step_texts):
        raise InvalidCellError(f"A step can have at most {MAX_STEP_TEXT_LENGTH} characters.")
    return step_texts


def merge_steps(step_texts: list[str], stored_steps: list[Step]) -> list[Step]:
    """Return a step for each text. A stored step with that text keeps its id and measurement."""
    steps_by_key = defaultdict(list)
    for step in stored_steps:
        steps_by_key[build_lookup_key(step["text"])].append(step)
    steps = []
    for text in step_texts:
        if matching_steps := steps_by_key.get(build_lookup_key(text)):
            steps.append({**matching_steps.pop(0), "text": text})
        else:
            steps.append({"id": str(uuid4()), "text": text, "measurement": None})
    return steps
