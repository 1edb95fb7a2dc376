from datetime import UTC, datetime

import pytest

from tests.factories import ObjectFactory
from wrenchline.objects.models import ObjectChange


@pytest.fixture
def machine(organisation):
    hall = ObjectFactory(organisation=organisation, code="H1", name="Hall 1")
    return ObjectFactory(organisation=organisation, code="M1", parent=hall, nav_x=40, nav_y=80)


@pytest.fixture
def other_hall(organisation):
    return ObjectFactory(organisation=organisation, name="Hall 2")


@pytest.fixture
def edit_machine(machine, planner_client):
    return lambda changes: planner_client.patch(f"/objects/{machine.id}", changes).json()


def list_changes():
    return list(ObjectChange.objects.values_list("kind", "old_value", "new_value"))


def test_tile_position_is_stored(machine, edit_machine):
    edit_machine({"navX": 120.5, "navY": 0})

    machine.refresh_from_db()
    assert (machine.nav_x, machine.nav_y) == (120.5, 0)


def test_move_clears_the_tile_position(edit_machine, other_hall):
    record = edit_machine({"parentId": other_hall.id})

    assert (record["navX"], record["navY"]) == (None, None)


def test_move_clears_a_tile_position_that_is_sent_back_unchanged(edit_machine, other_hall):
    record = edit_machine({"parentId": other_hall.id, "navX": 40, "navY": 80})

    assert (record["navX"], record["navY"]) == (None, None)


def test_move_takes_a_new_tile_position(edit_machine, other_hall):
    record = edit_machine({"parentId": other_hall.id, "navX": 40, "navY": 200})

    assert (record["navX"], record["navY"]) == (40, 200)


def test_unchanged_parent_keeps_the_tile_position(machine, edit_machine):
    assert edit_machine({"parentId": machine.parent_id})["navX"] == 40


def test_move_is_logged_with_the_parent_names(edit_machine, other_hall):
    edit_machine({"parentId": other_hall.id})

    assert list_changes() == [("move", "Hall 1", "Hall 2")]


def test_move_to_the_top_level_is_logged_with_an_empty_value(edit_machine):
    edit_machine({"parentId": None})

    assert list_changes() == [("move", "Hall 1", "")]


def test_status_change_is_logged_with_its_labels(edit_machine):
    edit_machine({"status": "out_of_service"})

    assert list_changes() == [("status", "Active", "Out of service")]


def test_logged_change_records_user_and_time(machine, edit_machine, planner, time_machine):
    time_machine.move_to("2027-03-01T08:00Z", tick=False)

    edit_machine({"status": "retired"})

    change = machine.changes.get()
    assert (change.changed_by, change.changed_at) == (planner, datetime(2027, 3, 1, 8, tzinfo=UTC))


def test_edit_with_the_same_parent_and_status_is_not_logged(machine, edit_machine):
    record = edit_machine({"name": "Mill", "parentId": machine.parent_id, "status": "active"})

    assert (record["name"], list_changes()) == ("Mill", [])


def test_edit_sets_updated_at(edit_machine, time_machine):
    time_machine.move_to("2027-03-01T08:00Z", tick=False)

    assert edit_machine({"name": "Mill"})["updatedAt"] == "2027-03-01T08:00:00Z"


def test_code_of_another_object_is_rejected(edit_machine):
    assert edit_machine({"code": "h1"})["fields"] == {"code": ["Hall 1 already has this code."]}


def test_code_can_change_its_own_letter_case(edit_machine):
    assert edit_machine({"code": "m1"})["code"] == "m1"


def test_derived_fields_cannot_be_set(edit_machine):
    record = edit_machine({"calibrationResult": "passed", "calibratedUntil": "2030-01-01"})

    assert (record["calibrationResult"], record["calibratedUntil"]) == ("not_required", None)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("code", "H1"),
        ("name", None),
        ("status", "scrapped"),
        ("notes", "x" * 4001),
        ("navX", -1),
        ("navY", "Infinity"),
        ("navY", [1]),
    ],
    ids=lambda value: str(value)[:10],
)
def test_rejected_edit_changes_nothing(machine, edit_machine, field_name, value):
    error = edit_machine({"parentId": None, field_name: value})

    machine.refresh_from_db()
    assert list(error["fields"]) == [field_name]
    assert (machine.parent.name, list_changes()) == ("Hall 1", [])
