from collections.abc import Sequence
from dataclasses import dataclass

from wrenchline.core.models import Organisation
from wrenchline.documents.pdf import PdfSource, render_pdf
from wrenchline.labels.qr_codes import build_qr_code_uri
from wrenchline.labels.sheets import LabelSheet
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.tree import PATH_SEPARATOR, get_location_paths

# About the number of characters that fit on the two location lines of the smallest label.
MAX_LOCATION_LENGTH = 44


@dataclass(frozen=True)
class Label:
    object: MaintenanceObject
    location: str
    qr_code_uri: str
    left: float
    top: float


def render_labels(
    organisation: Organisation, *, objects: Sequence[MaintenanceObject], sheet: LabelSheet
) -> bytes:
    """Return a PDF with one label for each item of `objects`, in that order."""
    locations = get_location_paths({record.id for record in objects})
    pages: list[list[Label]] = []
    for index, record in enumerate(objects):
        if index % sheet.label_count == 0:
            pages.append([])
        left, top = sheet.get_label_position(index % sheet.label_count)
        location = _shorten_location(locations[record.id])
        pages[-1].append(Label(record, location, build_qr_code_uri(record.id), left, top))
    return render_pdf(
        PdfSource(
            template_name="labels/sheets.html",
            organisation=organisation,
            title=f"Labels for {sheet.product_name}",
            context={"sheet": sheet, "pages": pages},
        )
    )


def _shorten_location(path: str) -> str:
    """Drop ancestors from the root down until `path` fits `MAX_LOCATION_LENGTH`."""
    names = path.split(PATH_SEPARATOR)
    while len(path) > MAX_LOCATION_LENGTH and len(names) > 1:
        names = names[1:]
        path = PATH_SEPARATOR.join(["…", *names])
    return path
