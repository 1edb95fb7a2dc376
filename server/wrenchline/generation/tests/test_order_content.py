"""What a generated order takes from its plan."""

import uuid

import pytest

from tests.factories import (
    OrderFactory,
    PlanFactory,
    PrinterFactory,
    RecipientGroupFactory,
    ResourceFactory,
    UserFactory,
)
from wrenchline.generation.services import generate_orders
from wrenchline.orders.models import WorkOrder

OIL_STEP = {"id": str(uuid.uuid4()), "text": "Check oil level", "measurement": None}
PRESSURE_STEP = {
    "id": str(uuid.uuid4()),
    "text": "Outlet pressure",
    "measurement": {"unit": "bar", "lowerLimit": "5.000000", "upperLimit": "10.000000"},
}


def generate_order(organisation):
    generate_orders(organisation)
    return WorkOrder.objects.get(status="open")


def test_order_takes_object_title_and_kind(organisation):
    plan = PlanFactory(organisation=organisation, title="Leak test", kind="inspection")

    order = generate_order(organisation)

    assert (order.plan, order.object) == (plan, plan.object)
    assert (order.title, order.kind) == ("Leak test", "inspection")


@pytest.mark.parametrize(
    "text", ["\\N", "\\.", "tab\tand\nnewline", '1/2" valve, 5%s', "Насос 冷却泵"]
)
def test_special_characters_are_copied_unchanged(organisation, text):
    PlanFactory(organisation=organisation, title=text, steps=[{**OIL_STEP, "text": text}])

    order = generate_order(organisation)

    assert (order.title, order.step_results[0]["text"]) == (text, text)


def test_order_is_assigned_to_the_default_assignee(organisation, technician):
    PlanFactory(organisation=organisation, default_assignee=technician)

    assert generate_order(organisation).assignee == technician


def test_order_is_unassigned_if_the_default_assignee_is_deactivated(organisation):
    user = UserFactory(organisation=organisation, active=False)
    PlanFactory(organisation=organisation, default_assignee=user)

    assert generate_order(organisation).assignee is None


def test_number_follows_the_last_order(organisation):
    OrderFactory(organisation=organisation, number=41, status="done")
    PlanFactory(organisation=organisation)

    assert generate_order(organisation).number == 42


@pytest.mark.parametrize(
    ("output", "expected_email_status", "expected_to_print"),
    [
        ("none", "none", False),
        ("print", "none", True),
        ("email", "pending", False),
        ("both", "pending", True),
    ],
)
def test_output_is_queued(organisation, output, expected_email_status, expected_to_print):
    group = RecipientGroupFactory(organisation=organisation)
    PlanFactory(organisation=organisation, output=output, recipient_group=group)

    order = generate_order(organisation)

    assert (order.email_status, order.to_print) == (expected_email_status, expected_to_print)


def test_order_takes_the_presets(organisation):
    group = RecipientGroupFactory(organisation=organisation)
    printer = PrinterFactory(organisation=organisation)
    PlanFactory(organisation=organisation, recipient_group=group, printer=printer)

    order = generate_order(organisation)

    assert (order.recipient_group, order.printer) == (group, printer)


def test_steps_are_copied_unmarked(organisation):
    PlanFactory(organisation=organisation, steps=[PRESSURE_STEP])

    assert generate_order(organisation).step_results == [
        {
            **PRESSURE_STEP,
            "previousReading": None,
            "done": False,
            "outcome": None,
            "note": "",
            "markedBy": None,
            "markedAt": None,
        }
    ]


def test_editing_the_plan_does_not_change_an_existing_order(organisation, planner_client):
    plan = PlanFactory(organisation=organisation, steps=[OIL_STEP])
    order_path = f"/orders/{generate_order(organisation).id}"
    expected_order = planner_client.get(order_path).json()
    changes = {"title": "Weekly check", "intervalUnit": "week", "steps": [PRESSURE_STEP, OIL_STEP]}

    response = planner_client.patch(f"/plans/{plan.id}", changes)

    assert response.status_code == 200
    assert planner_client.get(order_path).json() == expected_order


def create_reading(plan, value, recorded_at, unit="bar"):
    ResourceFactory(
        organisation=plan.organisation,
        work_order=OrderFactory(organisation=plan.organisation, plan=plan, status="done"),
        kind="measurement",
        step_id=PRESSURE_STEP["id"],
        measured_value=value,
        unit=unit,
        recorded_at=recorded_at,
    )


def test_measurement_step_carries_the_latest_reading(organisation):
    plan = PlanFactory(organisation=organisation, steps=[PRESSURE_STEP])
    create_reading(plan, "7.1", "2027-01-01T09:00Z")
    create_reading(plan, "7.4", "2027-02-01T09:00Z")

    [step] = generate_order(organisation).step_results

    assert step["previousReading"] == {"value": "7.400000", "recordedAt": "2027-02-01T09:00:00Z"}


def test_reading_of_another_plan_with_the_same_step_id_is_ignored(organisation):
    other_plan = PlanFactory(organisation=organisation, steps=[PRESSURE_STEP], active=False)
    create_reading(other_plan, "7.4", "2027-02-01T09:00Z")
    PlanFactory(organisation=organisation, steps=[PRESSURE_STEP])

    [step] = generate_order(organisation).step_results

    assert step["previousReading"] is None


def test_reading_in_a_former_unit_is_not_carried(organisation):
    plan = PlanFactory(organisation=organisation, steps=[PRESSURE_STEP])
    create_reading(plan, "107", "2027-02-01T09:00Z", unit="psi")

    [step] = generate_order(organisation).step_results

    assert step["previousReading"] is None
