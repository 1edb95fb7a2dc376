"""Renders the sources in `data/files`, so that the repository holds no binary demo file."""

from functools import cache
from importlib.resources import files
from io import BytesIO
from threading import Lock

from pypdfium2 import PdfDocument
from weasyprint import HTML

PHOTO_PAGE_STYLE = "<style>@page { size: 960px 720px; margin: 0 } body { margin: 0 }</style>"
PIXELS_PER_POINT = 96 / 72

# PDFium is not thread-safe, and the API loads demo plants from several threads.
_render_lock = Lock()


def render_file(source_name: str) -> bytes:
    """Return a JPEG for an SVG source and a PDF for an HTML source."""
    with _render_lock:
        return _render_file_once(source_name)


@cache
def _render_file_once(source_name: str) -> bytes:
    source = files("dev.demo.data").joinpath("files", source_name).read_text(encoding="utf-8")
    return _render_jpeg(source) if source_name.endswith(".svg") else _render_pdf(source)


def _render_pdf(html: str) -> bytes:
    content: bytes = HTML(string=html).write_pdf()
    return content


def _render_jpeg(svg: str) -> bytes:
    buffer = BytesIO()
    with PdfDocument(_render_pdf(PHOTO_PAGE_STYLE + svg)) as document:
        document[0].render(scale=PIXELS_PER_POINT).to_pil().save(buffer, "JPEG", quality=95)
    return buffer.getvalue()
