import pytest
from django.utils import timezone

from tests.factories import EventFactory, OrderFactory, ResourceFactory
from wrenchline.resources.models import Resource
from wrenchline.resources.tests.bodies import MEASUREMENT, PART, TIME


def patch_resource(client, resource, changes):
    return client.patch(f"/resources/{resource['id']}", changes).json()


def test_patch_changes_only_the_given_field(technician_client, post_resource):
    resource = patch_resource(technician_client, post_resource(PART), {"quantity": "3"})

    assert (resource["quantity"], resource["partName"]) == ("3.000000", "Intake filter")


def test_patch_accepts_the_whole_record(technician_client, post_resource):
    resource = post_resource(TIME)

    assert patch_resource(technician_client, resource, {**resource, "minutes": 45})["minutes"] == 45


def test_patched_limit_is_checked_against_the_stored_limit(technician_client, post_resource):
    error = patch_resource(technician_client, post_resource(MEASUREMENT), {"lowerLimit": "11"})

    assert list(error["fields"]) == ["lowerLimit"]


def test_patch_cannot_clear_a_required_field(technician_client, post_resource):
    error = patch_resource(technician_client, post_resource(TIME), {"minutes": None})

    assert error["fields"] == {"minutes": ["Enter the minutes."]}


def test_kind_cannot_change(technician_client, post_resource):
    assert list(patch_resource(technician_client, post_resource(TIME), PART)["fields"]) == ["kind"]


def test_parent_cannot_change(organisation, technician_client, post_resource):
    changes = {"parentId": OrderFactory(organisation=organisation).id}

    error = patch_resource(technician_client, post_resource(TIME), changes)

    assert list(error["fields"]) == ["parentId"]


def test_delete_removes_the_row(technician_client, post_resource):
    response = technician_client.delete(f"/resources/{post_resource(TIME)['id']}")

    assert (response.status_code, Resource.objects.count()) == (204, 0)


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_resource_of_a_done_order_is_read_only(organisation, technician_client, method):
    done_order = OrderFactory(organisation=organisation, status="done")
    resource = ResourceFactory(organisation=organisation, work_order=done_order)

    response = getattr(technician_client, method)(f"/resources/{resource.id}", {"minutes": 45})

    assert (response.status_code, response.json()["code"]) == (422, "order_done")


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_resource_of_a_voided_event_is_read_only(organisation, technician_client, method):
    event = EventFactory(organisation=organisation, voided_at=timezone.now())
    resource = ResourceFactory(organisation=organisation, event=event)

    response = getattr(technician_client, method)(f"/resources/{resource.id}", {"minutes": 45})

    assert (response.status_code, response.json()["code"]) == (422, "event_voided")
