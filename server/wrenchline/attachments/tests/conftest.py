import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.factories import OrderFactory


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def order(organisation):
    return OrderFactory(organisation=organisation)


@pytest.fixture
def upload_file(technician_client, order):
    """Return a function that uploads bytes, by default as a technician's photo of `order`."""

    def send_request(content, file_name="photo.jpg", client=technician_client, **fields):
        file = SimpleUploadedFile(file_name, content, "image/jpeg")
        body = {"parentType": "work_order", "parentId": order.id, "file": file, **fields}
        return client.post("/attachments", body, format="multipart")

    return send_request
