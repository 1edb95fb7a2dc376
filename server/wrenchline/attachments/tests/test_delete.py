import pytest

from tests.factories import AttachmentFactory, EventFactory, ObjectFactory, OrderFactory
from wrenchline.attachments.models import Attachment
from wrenchline.attachments.tests.files import count_files

# Files are deleted after commit.
pytestmark = pytest.mark.django_db(transaction=True)


def test_uploader_deletes_the_row_and_its_files(
    organisation, technician, technician_client, media_directory
):
    attachment = AttachmentFactory(organisation=organisation, created_by=technician)

    technician_client.delete(f"/attachments/{attachment.id}")

    assert (Attachment.objects.count(), count_files(media_directory)) == (0, 0)


def test_technician_cannot_delete_the_photo_of_a_colleague(organisation, technician_client):
    attachment = AttachmentFactory(organisation=organisation)

    assert technician_client.delete(f"/attachments/{attachment.id}").status_code == 403


def test_planner_deletes_the_photo_of_a_colleague(organisation, planner_client):
    attachment = AttachmentFactory(organisation=organisation)

    assert planner_client.delete(f"/attachments/{attachment.id}").status_code == 204


def test_photo_of_a_done_order_cannot_be_deleted(organisation, planner_client):
    done_order = OrderFactory(organisation=organisation, status="done")
    attachment = AttachmentFactory(organisation=organisation, work_order=done_order)

    assert planner_client.delete(f"/attachments/{attachment.id}").json()["code"] == "order_done"


def test_deleting_an_object_deletes_its_attachments(organisation, planner_client, media_directory):
    machine = ObjectFactory(organisation=organisation)
    AttachmentFactory(organisation=organisation, object=machine)

    planner_client.delete(f"/objects/{machine.id}")

    assert (Attachment.objects.count(), count_files(media_directory)) == (0, 0)


def test_refused_object_deletion_keeps_its_attachments(
    organisation, planner_client, media_directory
):
    machine = EventFactory(organisation=organisation).object
    AttachmentFactory(organisation=organisation, object=machine)

    planner_client.delete(f"/objects/{machine.id}")

    assert (Attachment.objects.count(), count_files(media_directory)) == (1, 2)
