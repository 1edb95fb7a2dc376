from io import BytesIO

import pytest
from PIL import Image

from tests.factories import AttachmentFactory, ObjectFactory
from wrenchline.attachments.tests.files import PDF_CONTENT, build_photo


@pytest.fixture
def document_id(organisation, planner_client, upload_file):
    parent = {"parentType": "object", "parentId": ObjectFactory(organisation=organisation).id}
    return upload_file(PDF_CONTENT, "Prüfschein.pdf", planner_client, **parent).json()["id"]


@pytest.mark.parametrize(
    ("variant", "expected_size"), [("file", (800, 600)), ("thumbnail", (480, 360))]
)
def test_photo_is_served_as_jpeg(technician_client, upload_file, variant, expected_size):
    attachment = upload_file(build_photo((800, 600), "PNG"), "screenshot.png").json()

    response = technician_client.get(f"/attachments/{attachment['id']}/{variant}")

    assert response["Content-Type"] == "image/jpeg"
    assert response["Content-Disposition"] == 'inline; filename="screenshot.jpg"'
    assert Image.open(BytesIO(response.content)).size == expected_size


def test_document_is_served_unchanged_under_its_name(technician_client, document_id):
    response = technician_client.get(f"/attachments/{document_id}/file")

    assert (response["Content-Type"], response.content) == ("application/pdf", PDF_CONTENT)
    assert response["Content-Disposition"] == "attachment; filename*=utf-8''Pr%C3%BCfschein.pdf"


def test_document_has_no_thumbnail(technician_client, document_id):
    assert technician_client.get(f"/attachments/{document_id}/thumbnail").status_code == 404


def test_file_missing_from_storage_is_not_found(organisation, technician_client):
    attachment = AttachmentFactory(organisation=organisation)
    attachment.delete_files()

    assert technician_client.get(f"/attachments/{attachment.id}/file").status_code == 404


def test_list_is_filtered_by_parent(organisation, technician_client, order):
    attachment = AttachmentFactory(organisation=organisation, work_order=order)
    AttachmentFactory(organisation=organisation)

    results = technician_client.get("/attachments", {"parentId": order.id}).json()["results"]

    assert [row["id"] for row in results] == [str(attachment.id)]
