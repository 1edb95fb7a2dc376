"""Normalises cell text, and derives the keys by which it is compared."""

import re
import unicodedata

# Control characters except tab and line feed, the zero-width space and the byte-order mark.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0c-\x1f\x7f-\x9f\u200b\ufeff]")
LINE_BREAK = re.compile("\r\n?|[\x0b\u2028\u2029]")
NO_BREAK_SPACE = re.compile("[\xa0\u2007\u202f]")
TAB_OR_LINE_FEED = re.compile("[\t\n]")


def clean_text(text: str) -> str:
    """Return `text` trimmed, in NFC, with plain spaces and line feeds."""
    if text.isascii() and text.isprintable():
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


def normalise_keyword(text: str) -> str:
    """Reduce a header or an enum label to lower-case letters and digits without accents."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))
