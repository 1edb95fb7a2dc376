from datetime import date

import pytest

from dev.demo.loader import create_demo_organisation
from wrenchline.events.models import Event, EventType
from wrenchline.objects.models import MaintenanceObject, ObjectChange, ObjectStatus, ObjectType
from wrenchline.orders.models import WorkOrder
from wrenchline.resources.models import Resource

pytestmark = pytest.mark.usefixtures("demo_organisation")


def list_resource_values(organisation):
    columns = ["recorded_at", "work_order__number", "kind", "minutes", "measured_value"]
    return list(
        Resource.objects.filter(organisation=organisation).order_by(*columns).values(*columns)
    )


def test_two_loads_on_one_day_have_the_same_history(demo_organisation, time_machine):
    time_machine.move_to("2027-03-10T22:00:00+01:00")

    second_organisation = create_demo_organisation("second.example.com")

    assert list_resource_values(second_organisation) == list_resource_values(demo_organisation)


def test_first_pull_returns_the_plant(demo_client):
    records = demo_client.get("/sync/changes").json()["records"]

    expected_counts = {"users": 6, "objects": 60, "plans": 20, "selections": 3, "attachments": 5}
    assert {table: len(records[table]) for table in expected_counts} == expected_counts


@pytest.mark.parametrize(
    ("model", "field_name", "choices"),
    [
        (MaintenanceObject, "type", ObjectType),
        (MaintenanceObject, "status", ObjectStatus),
        (Event, "type", EventType),
    ],
)
def test_every_choice_is_used(model, field_name, choices):
    assert set(model.objects.values_list(field_name, flat=True)) == set(choices.values)


def test_order_numbers_follow_creation_without_gaps():
    numbers = list(
        WorkOrder.objects.order_by("created_at", "number").values_list("number", flat=True)
    )

    assert numbers == list(range(1, 197))


def test_instruments_show_every_calibration_state():
    instruments = MaintenanceObject.objects.filter(code__in=["TW-200", "TH-03", "PG-16", "PG-17"])

    assert set(instruments.values_list("code", "calibration_result", "calibrated_until")) == {
        ("TW-200", "passed", date(2027, 3, 23)),
        ("TH-03", "passed", date(2027, 3, 8)),
        ("PG-16", "failed", None),
        ("PG-17", "never", None),
    }


def test_only_the_overdue_thermometer_was_used_out_of_calibration():
    uses = Resource.objects.exclude(tool_calibration_state__in=["not_required", "valid"])

    assert list(uses.values_list("tool_object__code", "tool_calibration_state")) == [
        ("TH-03", "overdue")
    ]


def test_order_in_progress_has_an_out_of_limit_reading_by_the_technician():
    order = WorkOrder.objects.get(status="in_progress")

    assert (order.assignee.email, order.has_out_of_limit) == ("technician@example.com", True)


def test_measurement_step_holds_the_reading_of_the_previous_order():
    order = WorkOrder.objects.get(status="in_progress")

    assert order.step_results[1]["previousReading"]["value"] == "9.400000"


def test_only_two_unfinished_orders_wait_for_printing():
    assert list(WorkOrder.objects.filter(to_print=True).values_list("status", flat=True)) == [
        "open",
        "open",
    ]


def test_pressure_vessel_has_five_years_of_orders():
    first_order = WorkOrder.objects.filter(object__code="PV-01").earliest("due_date")

    assert first_order.due_date == date(2022, 4, 3)


def test_last_status_change_of_each_object_matches_its_status():
    changes = ObjectChange.objects.filter(kind="status").order_by("changed_at")

    logged_statuses = {change.object: change.new_value for change in changes}

    assert logged_statuses == {record: record.get_status_display() for record in logged_statuses}


def test_every_report_template_returns_rows(demo_client):
    templates = demo_client.get("/templates").json()["results"]

    row_counts = {
        template["name"]: len(demo_client.post("/reports/run", template).json()["rows"])
        for template in templates
    }

    assert row_counts == {
        "Orders by month": 6,
        "Staff time by week": 14,
        "Calibration register": 6,
        "Faults for the monthly meeting": 7,
    }
