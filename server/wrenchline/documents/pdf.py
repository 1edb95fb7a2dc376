"""Renders Django templates to PDF."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from django.template.loader import render_to_string
from django.utils import timezone
from weasyprint import HTML
from weasyprint.text.fonts import FontConfiguration
from weasyprint.urls import URLFetcher

from wrenchline.core.models import Organisation

# Pasted text can hold these characters. WeasyPrint raises an error at U+2029, draws boxes for the
# control characters, and lets a directional override reverse the text that follows it.
LINE_SEPARATOR_PATTERN = re.compile(r"[\v\f\x85\u2028\u2029]")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u202a-\u202e]")


@dataclass(frozen=True, kw_only=True)
class PdfSource:
    template_name: str
    """A template that extends `documents/base.html`."""
    organisation: Organisation
    """Named on every page. The template's dates and times are in its time zone."""
    title: str
    context: Mapping[str, Any]
    is_landscape: bool = False


def render_pdf(*sources: PdfSource) -> bytes:
    """Return one PDF with the pages of all `sources`. Each source numbers its own pages."""
    font_config = FontConfiguration()
    # Templates embed images as `data:` URIs. No other URL and no local file is ever loaded.
    url_fetcher = URLFetcher(allowed_protocols={"data"})
    documents = [
        HTML(string=_render_html(source), url_fetcher=url_fetcher).render(font_config)
        for source in sources
    ]
    pages = [page for document in documents for page in document.pages]
    content: bytes = documents[0].copy(pages).write_pdf()
    return content


def _render_html(source: PdfSource) -> str:
    context = {
        "organisation": source.organisation,
        "title": source.title,
        "is_landscape": source.is_landscape,
        "rendered_at": timezone.now(),
        **source.context,
    }
    with timezone.override(source.organisation.time_zone):
        html = render_to_string(source.template_name, context)
    return CONTROL_CHARACTER_PATTERN.sub("", LINE_SEPARATOR_PATTERN.sub("\n", html))
