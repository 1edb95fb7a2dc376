import uuid
from functools import partial

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

from tests.clients import UserClient, run_concurrently
from tests.factories import EventFactory, ObjectFactory, OrderFactory
from wrenchline.attachments import services
from wrenchline.attachments.models import Attachment
from wrenchline.attachments.photos import convert_photo
from wrenchline.attachments.tests.files import PDF_CONTENT, build_photo, count_files


@pytest.fixture
def object_parent(organisation):
    return {"parentType": "object", "parentId": ObjectFactory(organisation=organisation).id}


@pytest.mark.parametrize(
    ("parent_type", "factory"),
    [("event", EventFactory), ("work_order", OrderFactory), ("object", ObjectFactory)],
)
def test_photo_is_stored_on_each_parent_type(organisation, upload_file, parent_type, factory):
    parent_id = str(factory(organisation=organisation).id)

    attachment = upload_file(build_photo(), parentType=parent_type, parentId=parent_id).json()

    assert (attachment["parentType"], attachment["parentId"]) == (parent_type, parent_id)


def test_photo_record_describes_the_stored_file(technician_client, upload_file):
    attachment = upload_file(build_photo((800, 600))).json()

    download = technician_client.get(f"/attachments/{attachment['id']}/file")
    assert (attachment["kind"], attachment["width"], attachment["height"]) == ("photo", 800, 600)
    assert attachment["byteSize"] == len(download.content)


def test_photo_that_arrives_after_completion_is_kept(organisation, upload_file):
    done_order = OrderFactory(organisation=organisation, status="done")

    assert upload_file(build_photo(), parentId=done_order.id).status_code == 201


def test_repeated_upload_stores_one_attachment(upload_file, media_directory):
    attachment_id = uuid.uuid4()

    statuses = [upload_file(build_photo(), id=attachment_id).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert (Attachment.objects.count(), count_files(media_directory)) == (1, 2)


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_of_one_id_store_one_attachment(
    technician, upload_file, media_directory
):
    upload_photo = partial(upload_file, build_photo(), id=uuid.uuid4())

    responses = run_concurrently(
        [partial(upload_photo, client=UserClient(technician)) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert (Attachment.objects.count(), count_files(media_directory)) == (1, 2)


def test_interrupted_upload_leaves_its_id_usable(technician_client, upload_file, object_parent):
    fields = {"id": uuid.uuid4(), **object_parent}
    file = SimpleUploadedFile("photo.jpg", build_photo())
    truncated_body = encode_multipart(BOUNDARY, {**fields, "file": file})[:2000]
    interrupted = technician_client.generic(
        "POST", "/attachments", truncated_body, MULTIPART_CONTENT
    )

    retried = upload_file(build_photo(), **fields)

    assert (interrupted.status_code, retried.status_code) == (422, 201)


def test_unknown_parent_is_reported_for_parent_id(upload_file):
    response = upload_file(build_photo(), parentId=uuid.uuid4())

    assert (response.status_code, list(response.json()["fields"])) == (422, ["parentId"])


def test_parent_deleted_during_conversion_leaves_no_file(
    planner_client, upload_file, object_parent, media_directory, monkeypatch
):
    def delete_parent_and_convert(content):
        planner_client.delete(f"/objects/{object_parent['parentId']}")
        return convert_photo(content)

    monkeypatch.setattr(services, "convert_photo", delete_parent_and_convert)

    response = upload_file(build_photo(), **object_parent)

    assert (list(response.json()["fields"]), count_files(media_directory)) == (["parentId"], 0)


def test_oversized_file_is_refused(upload_file):
    response = upload_file(bytes(25 * 1024 * 1024 + 1))

    assert response.json()["fields"] == {"file": ["Choose a file of at most 25 MB."]}


@pytest.mark.parametrize("file_name", ["photo.jpg", "manual.pdf"])
def test_file_that_is_not_what_its_name_says_is_refused(
    planner_client, upload_file, object_parent, file_name
):
    response = upload_file(b"<html>Sign in</html>", file_name, planner_client, **object_parent)

    assert response.json()["fields"] == {
        "file": ["This file is not a JPEG, PNG or WebP photo, nor a PDF."]
    }


def test_planner_adds_a_document_to_an_object(planner_client, upload_file, object_parent):
    attachment = upload_file(PDF_CONTENT, "Manual.pdf", planner_client, **object_parent).json()

    assert (attachment["kind"], attachment["fileName"]) == ("document", "Manual.pdf")


def test_technician_cannot_add_a_document(upload_file, object_parent):
    assert upload_file(PDF_CONTENT, "Manual.pdf", **object_parent).status_code == 403


def test_document_on_an_order_is_refused(planner_client, upload_file):
    response = upload_file(PDF_CONTENT, "photo.jpg", planner_client)

    assert response.json()["fields"] == {"file": ["A PDF can only be added to an object."]}
