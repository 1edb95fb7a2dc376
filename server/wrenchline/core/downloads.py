from django.http import HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import slugify

PDF_MEDIA_TYPE = "application/pdf"
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

MEDIA_TYPES = {"pdf": PDF_MEDIA_TYPE, "xlsx": XLSX_MEDIA_TYPE}


def build_download_response(content: bytes, *, title: str, extension: str) -> HttpResponse:
    """Return `content` as an attachment whose file name derives from the user text `title`."""
    file_name = f"{slugify(title, allow_unicode=True) or 'wrenchline'}.{extension}"
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return HttpResponse(
        content, content_type=MEDIA_TYPES[extension], headers={"Content-Disposition": disposition}
    )
