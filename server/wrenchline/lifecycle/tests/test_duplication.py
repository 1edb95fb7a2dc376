import uuid
from datetime import UTC, date, datetime

import pytest
import time_machine

from tests.factories import (
    ObjectFactory,
    PlanFactory,
    PrinterFactory,
    RecipientGroupFactory,
    UserFactory,
)
from wrenchline.plans.models import MaintenancePlan


@pytest.fixture(autouse=True)
def set_clock():
    with time_machine.travel("2027-02-10T08:00Z"):
        yield


@pytest.fixture
def source(organisation):
    return ObjectFactory(
        organisation=organisation,
        parent=ObjectFactory(organisation=organisation),
        code="T1",
        name="Torque wrench",
        type="tool",
        status="out_of_service",
        manufacturer="Norbar",
        serial_no="SN-100",
        notes="Store at the lowest setting.",
        nav_x=10,
        nav_y=20,
        last_event_at=datetime(2027, 1, 5, tzinfo=UTC),
    )


@pytest.fixture
def duplicate_source(planner_client, source):
    def send_request(**fields):
        return planner_client.post(f"/objects/{source.id}/duplicate", {"code": "T2", **fields})

    return send_request


def add_plan(record, **fields):
    return PlanFactory(organisation=record.organisation, object=record, **fields)


def get_copied_plan():
    return MaintenancePlan.objects.get(object__code="T2")


def get_differing_fields(first_record, second_record):
    field_names = first_record.keys() - {"id", "version", "createdAt", "updatedAt"}
    return {name for name in field_names if first_record[name] != second_record[name]}


def test_copy_differs_only_in_individual_fields(planner_client, source, duplicate_source):
    original = planner_client.get(f"/objects/{source.id}").json()

    copy = duplicate_source().json()

    assert {name: copy[name] for name in get_differing_fields(original, copy)} == {
        "code": "T2",
        "status": "active",
        "serialNo": "",
        "navX": None,
        "navY": None,
        "lastEventAt": None,
    }


def test_copy_can_take_another_name(duplicate_source):
    assert duplicate_source(name="Spare wrench").json()["name"] == "Spare wrench"


def test_plan_keeps_all_its_settings(planner_client, technician, source, duplicate_source):
    add_plan(
        source,
        kind="maintenance",
        interval_value=3,
        schedule_basis="completion_date",
        lead_days=7,
        default_assignee=technician,
        output="both",
        recipient_group=RecipientGroupFactory(organisation=source.organisation),
        printer=PrinterFactory(organisation=source.organisation),
        active=False,
        is_calibration=True,
    )

    duplicate_source()

    assert get_differing_fields(*planner_client.get("/plans").json()["results"]) == {"objectId"}


def test_steps_are_copied_under_new_ids(source, duplicate_source):
    step = {"id": str(uuid.uuid4()), "text": "Check the ratchet", "measurement": None}
    add_plan(source, steps=[step])

    duplicate_source()

    [copied_step] = get_copied_plan().steps
    assert copied_step["text"] == "Check the ratchet"
    assert copied_step["id"] != step["id"]


@pytest.mark.parametrize(
    ("start_date", "expected_next_due"),
    [
        (date(2025, 1, 31), date(2027, 2, 28)),
        (date(2025, 1, 10), date(2027, 2, 10)),
        (date(2025, 1, 9), date(2027, 3, 9)),
        (date(2027, 6, 1), date(2027, 6, 1)),
    ],
)
def test_copied_plan_is_next_due_from_today(
    source, duplicate_source, start_date, expected_next_due
):
    add_plan(source, start_date=start_date)

    duplicate_source()

    assert get_copied_plan().next_due == expected_next_due


def test_copy_has_no_calibration_certificate(source, duplicate_source):
    add_plan(source, is_calibration=True, certificate_date=date(2027, 2, 1))

    copy = duplicate_source().json()

    assert (copy["calibrationResult"], copy["calibratedUntil"]) == ("never", None)


def test_deactivated_assignee_is_not_copied(organisation, source, duplicate_source):
    add_plan(source, default_assignee=UserFactory(organisation=organisation, active=False))

    duplicate_source()

    assert get_copied_plan().default_assignee is None


def test_repeated_request_copies_once(source, duplicate_source):
    add_plan(source)
    copy_id = uuid.uuid4()

    statuses = [duplicate_source(id=copy_id).status_code for _ in range(2)]

    assert (statuses, MaintenancePlan.objects.count()) == ([201, 200], 2)


def test_code_of_the_copy_must_be_unique(duplicate_source):
    response = duplicate_source(code="t1")

    assert response.json()["fields"] == {"code": ["Torque wrench already has this code."]}


def test_copy_cannot_take_the_id_of_its_source(source, duplicate_source):
    assert duplicate_source(id=source.id).json()["fields"] == {"id": ["This id cannot be used."]}


def test_copy_cannot_take_an_id_of_another_organisation(duplicate_source):
    response = duplicate_source(id=ObjectFactory().id)

    assert response.json()["fields"] == {"id": ["This id cannot be used."]}
