"""Values at and past the limits of Python's and PostgreSQL's types."""

import re

EXTREME_NUMBERS = [-1, 2**31, 2**63, 1e308]
EXTREME_DECIMALS = ["999999999999.999999", "1e999999", "NaN"]
EXTREME_DATES = ["0001-01-01", "1900-01-01", "2999-12-31", "9999-12-31"]
EXTREME_INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00Z",
    "2999-12-31T23:59:59Z",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_TEXTS = ["a\0b", "9" * 5000]


def generate_extreme_variants(value):
    """Yield copies of the JSON `value`, each with one scalar replaced by an extreme of its type."""
    if isinstance(value, dict):
        for key, child in value.items():
            for variant in generate_extreme_variants(child):
                yield {**value, key: variant}
    elif isinstance(value, list) and value:
        for variant in generate_extreme_variants(value[0]):
            yield [variant, *value[1:]]
    elif isinstance(value, str):
        yield from _get_extreme_strings(value)
    elif type(value) in (int, float):
        yield from EXTREME_NUMBERS


def _get_extreme_strings(text):
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        return EXTREME_DATES
    if re.match(r"\d{4}-\d\d-\d\dT", text):
        return EXTREME_INSTANTS
    if re.fullmatch(r"-?[\d.]+", text):
        return EXTREME_DECIMALS + EXTREME_TEXTS
    return EXTREME_TEXTS
