from datetime import timedelta

import pytest
from django.utils import timezone

from wrenchline.imports.models import ImportUpload
from wrenchline.imports.tasks import delete_expired_uploads
from wrenchline.imports.tests.helpers import get_counts, get_stored_values
from wrenchline.objects.models import MaintenanceObject

REGISTER = "code,name\nM1,Lathe"


def test_upload_describes_the_sheet_with_distinct_sample_values(object_client):
    content = "Code,Name,,\nM1,Saw,,red\nM2,Saw,,\nM3,Mill,,\nM4,Saw,,"

    [sheet] = object_client.upload_file(content, "tools.csv").json()["sheets"]

    assert sheet == {
        "name": "tools.csv",
        "rowCount": 4,
        "columns": [
            {"index": 0, "letter": "A", "name": "Code", "sampleValues": ["M1", "M2", "M3"]},
            {"index": 1, "letter": "B", "name": "Name", "sampleValues": ["Saw", "Mill"]},
            {"index": 3, "letter": "D", "name": "Column D", "sampleValues": ["red"]},
        ],
        "suggestedMapping": {"code": 0, "name": 1},
    }


def test_upload_names_the_required_fields(plan_client):
    fields = plan_client.upload_file(REGISTER).json()["targetFields"]

    assert {field["key"]: field["title"] for field in fields if field["isRequired"]} == {
        "object": "Object code",
        "title": "Title",
        "interval": "Interval",
    }


def test_retried_commit_returns_the_first_result_and_keeps_a_later_edit(object_client):
    path = f"/imports/{object_client.upload_file(REGISTER).json()['id']}/commit"
    object_client.post(path, {})
    object_client.patch(f"/objects/{MaintenanceObject.objects.get().id}", {"name": "Edited"})

    result = object_client.post(path, {}).json()

    assert get_counts(result) == {"new": 1}
    assert get_stored_values("name") == {"M1": "Edited"}


def test_commit_sees_an_object_created_after_the_preview(object_client, create_object):
    upload_id = object_client.upload_file(REGISTER).json()["id"]
    object_client.post(f"/imports/{upload_id}/preview", {})
    create_object(code="M1", name="Mill")

    result = object_client.post(f"/imports/{upload_id}/commit", {}).json()

    assert get_counts(result) == {"changed": 1}


@pytest.mark.parametrize(("age_in_hours", "expected_count"), [(23, 1), (25, 0)])
def test_upload_and_its_file_are_deleted_after_24_hours(
    object_client, media_directory, time_machine, age_in_hours, expected_count
):
    object_client.upload_file(REGISTER)
    time_machine.move_to(timezone.now() + timedelta(hours=age_in_hours))

    delete_expired_uploads()

    assert ImportUpload.objects.count() == expected_count
    assert len(list(media_directory.glob("imports/*"))) == expected_count


def test_upload_whose_file_is_missing_asks_for_the_file_again(object_client):
    upload_id = object_client.upload_file(REGISTER).json()["id"]
    ImportUpload.objects.get().sheets_file.delete(save=False)

    response = object_client.post(f"/imports/{upload_id}/preview", {})

    assert (response.status_code, response.json()["code"]) == (404, "upload_expired")
