"""Reads PDFs with PDFium, which shares no code with the renderer."""

import pypdfium2


def extract_page_texts(content):
    """Return the text of each page, with every run of whitespace as one space."""
    pages = pypdfium2.PdfDocument(content)
    return [" ".join(page.get_textpage().get_text_bounded().split()) for page in pages]


def extract_text(content):
    return " ".join(extract_page_texts(content))


def get_page_size(content):
    """Return the width and height of the first page, in whole millimetres."""
    size_in_points = pypdfium2.PdfDocument(content).get_page_size(0)
    return tuple(round(length * 25.4 / 72) for length in size_in_points)


def count_images(content):
    image_types = [pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]
    return sum(len(list(page.get_objects(image_types))) for page in pypdfium2.PdfDocument(content))
