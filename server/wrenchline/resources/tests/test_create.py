import uuid

import pytest

from tests.factories import EventFactory, OrderFactory, ResourceFactory, UserFactory
from wrenchline.resources.models import Resource
from wrenchline.resources.tests.bodies import MEASUREMENT, PART, TIME


def test_resource_is_stored_on_an_event(organisation, post_resource):
    event = EventFactory(organisation=organisation)

    resource = post_resource(PART, parentType="event", parentId=event.id)

    assert (resource["parentType"], resource["parentId"]) == ("event", str(event.id))


def test_repeated_create_stores_one_row(post_resource):
    resource_id = str(uuid.uuid4())

    returned_ids = [post_resource(TIME, id=resource_id)["id"] for _ in range(2)]

    assert returned_ids == [resource_id, resource_id]
    assert Resource.objects.count() == 1


def test_staff_time_defaults_to_the_caller(technician, post_resource):
    assert post_resource(TIME)["personId"] == str(technician.id)


def test_staff_time_of_a_deactivated_colleague_is_accepted(organisation, post_resource):
    colleague = UserFactory(organisation=organisation, active=False)

    assert post_resource(TIME, personId=colleague.id)["personId"] == str(colleague.id)


def test_empty_fields_of_other_kinds_are_accepted(post_resource):
    resource = post_resource(TIME, partName="", unit=None, quantity=None, toolObjectId=None)

    assert resource["minutes"] == 30


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({**TIME, "minutes": None}, "minutes"),
        ({**TIME, "minutes": 0}, "minutes"),
        ({**TIME, "minutes": 1441}, "minutes"),
        ({**TIME, "partName": "Filter"}, "partName"),
        ({**TIME, "kind": "money"}, "kind"),
        ({**TIME, "parentType": "object"}, "parentType"),
        ({**TIME, "parentType": "event"}, "parentId"),
        ({**PART, "partName": ""}, "partName"),
        ({**PART, "quantity": None}, "quantity"),
        ({**PART, "quantity": "0"}, "quantity"),
        ({**PART, "quantity": "-1"}, "quantity"),
        ({**PART, "measuredValue": "0"}, "measuredValue"),
        ({**MEASUREMENT, "measurementName": ""}, "measurementName"),
        ({**MEASUREMENT, "measuredValue": None}, "measuredValue"),
        ({**MEASUREMENT, "measuredValue": "1.0000001"}, "measuredValue"),
        ({**MEASUREMENT, "measuredValue": "1e30"}, "measuredValue"),
        ({**MEASUREMENT, "measuredValue": "NaN"}, "measuredValue"),
        ({**MEASUREMENT, "lowerLimit": "11"}, "lowerLimit"),
        ({"kind": "tool"}, "toolObjectId"),
    ],
)
def test_invalid_value_is_reported_for_its_field(post_resource, body, expected_field):
    assert list(post_resource(body)["fields"]) == [expected_field]


def test_done_order_refuses_a_new_resource(organisation, post_resource):
    done_order = OrderFactory(organisation=organisation, status="done", completed_version=1)

    assert post_resource(TIME, parentId=done_order.id)["code"] == "order_done"


def test_cancelled_order_accepts_the_time_spent_on_it(organisation, post_resource):
    cancelled_order = OrderFactory(organisation=organisation, status="cancelled")

    assert post_resource(TIME, parentId=cancelled_order.id)["minutes"] == 30


def test_list_is_filtered_by_parent(organisation, technician_client, order):
    resource = ResourceFactory(organisation=organisation, work_order=order)
    ResourceFactory(organisation=organisation)

    results = technician_client.get("/resources", {"parentId": order.id}).json()["results"]

    assert [row["id"] for row in results] == [str(resource.id)]
