from functools import partial

import pytest

from tests.factories import (
    EventFactory,
    ObjectFactory,
    OrderFactory,
    PlanFactory,
    ResourceFactory,
    SelectionFactory,
)
from wrenchline.core.models import Tombstone
from wrenchline.objects.models import MaintenanceObject
from wrenchline.sync.tests.devices import Device


@pytest.fixture
def machine(organisation):
    return ObjectFactory(organisation=organisation)


def test_object_without_history_is_deleted(machine, planner_client):
    response = planner_client.delete(f"/objects/{machine.id}")

    assert (response.status_code, MaintenanceObject.objects.count()) == (204, 0)


def test_plans_and_logged_changes_are_deleted_with_tombstones(
    organisation, machine, planner_client
):
    PlanFactory(organisation=organisation, object=machine)
    planner_client.patch(f"/objects/{machine.id}", {"status": "out_of_service"})

    planner_client.delete(f"/objects/{machine.id}")

    tables = sorted(tombstone.table for tombstone in Tombstone.objects.all())
    assert tables == ["changes", "objects", "plans"]


def test_object_with_children_cannot_be_deleted(organisation, machine, planner_client):
    ObjectFactory(organisation=organisation, parent=machine)

    response = planner_client.delete(f"/objects/{machine.id}")

    assert (response.status_code, response.json()["code"]) == (422, "object_has_children")


@pytest.mark.parametrize(
    ("history_factory", "relation"),
    [
        pytest.param(EventFactory, "object", id="event"),
        pytest.param(OrderFactory, "object", id="order"),
        pytest.param(partial(ResourceFactory, kind="tool"), "tool_object", id="use as a tool"),
    ],
)
def test_object_with_history_cannot_be_deleted(
    organisation, machine, planner_client, history_factory, relation
):
    history_factory(organisation=organisation, **{relation: machine})

    response = planner_client.delete(f"/objects/{machine.id}")

    assert (response.status_code, response.json()["code"]) == (422, "object_has_history")


def test_refused_deletion_keeps_the_plans(organisation, machine, planner_client):
    PlanFactory(organisation=organisation, object=machine)
    EventFactory(organisation=organisation, object=machine)

    planner_client.delete(f"/objects/{machine.id}")

    assert (machine.plans.count(), Tombstone.objects.count()) == (1, 0)


def create_selection(user, location):
    selection_filter = {**SelectionFactory.filter, "locationId": str(location.id)}
    return SelectionFactory(organisation=user.organisation, user=user, filter=selection_filter)


def test_selection_on_a_phone_loses_the_deleted_location(machine, technician, planner_client):
    create_selection(technician, machine)
    device = Device(technician)
    device.pull_pages()

    planner_client.delete(f"/objects/{machine.id}")

    [selection] = device.pull_page()["records"]["selections"]
    assert (selection["filter"]["locationId"], selection["filter"]["types"]) == (None, ["tool"])


def test_selection_keeps_another_location(organisation, machine, technician, planner_client):
    hall = ObjectFactory(organisation=organisation)
    selection = create_selection(technician, hall)

    planner_client.delete(f"/objects/{machine.id}")

    selection.refresh_from_db()
    assert selection.filter["locationId"] == str(hall.id)
