"""Parses object rows, and fills in repeated parents and generated codes."""

import base64
import hashlib
from collections import Counter
from itertools import pairwise

import orjson

from wrenchline.imports.objects.fields import OBJECT_FIELDS
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.rows import Row, parse_rows, reject_duplicates
from wrenchline.imports.text import build_lookup_key

PARENT_FIELD_NAMES = ("parent", "parent_name")
GENERATED_CODE_PREFIX = "AUTO-"
# 50 bits: two of 50,000 codes collide in one of a million imports, which is then a row error.
GENERATED_CODE_HASH_LENGTH = 10


def parse_object_rows(sheet: Sheet, options: ImportOptions) -> tuple[list[Row], list[Row]]:
    """Return all rows, each with a code, and those of them whose code is generated."""
    rows = parse_rows(sheet, OBJECT_FIELDS, options.mapping)
    if options.blank_parent_repeats:
        _repeat_parents(rows)
    generated_code_rows = [row for row in rows if "code" not in row.values]
    _assign_generated_codes(generated_code_rows)
    reject_duplicates(((build_lookup_key(row.values["code"]), row) for row in rows), "code", "code")
    return rows, generated_code_rows


def generate_code(values: dict[str, str], occurrence_index: int = 0) -> str:
    """Derive a code from `values`. Stored objects depend on this function staying the same."""
    source = orjson.dumps([values, occurrence_index], option=orjson.OPT_SORT_KEYS)
    digest = base64.b32encode(hashlib.sha256(source).digest()).decode()
    return GENERATED_CODE_PREFIX + digest[:GENERATED_CODE_HASH_LENGTH]


def _repeat_parents(rows: list[Row]) -> None:
    for previous_row, row in pairwise(rows):
        if any(name in row.values for name in PARENT_FIELD_NAMES):
            continue
        for name in PARENT_FIELD_NAMES:
            if name in previous_row.values:
                row.values[name] = previous_row.values[name]
            if name in previous_row.errors:
                row.add_error(name, "The parent that is repeated from above has an error.")


def _assign_generated_codes(rows: list[Row]) -> None:
    occurrence_counts: Counter[str] = Counter()
    for row in rows:
        first_code = generate_code(row.values)
        row.values["code"] = generate_code(row.values, occurrence_counts[first_code])
        occurrence_counts[first_code] += 1
