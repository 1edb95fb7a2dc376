import uuid

import pytest

from tests.factories import ObjectFactory, OrderFactory, PlanFactory, RecipientGroupFactory
from wrenchline.core.models import Tombstone
from wrenchline.objects.models import ObjectChange
from wrenchline.plans.models import MaintenancePlan

# A weekly plan from Mar 1 whose first order exists.
STARTED = {"interval_unit": "week", "last_generated": "2027-03-01", "next_due": "2027-03-08"}


@pytest.fixture(autouse=True)
def set_today(time_machine):
    time_machine.move_to("2027-03-24T08:00Z", tick=False)


@pytest.fixture
def edit_plan(organisation, planner_client):
    def create_and_patch_plan(stored_values, changes):
        plan = PlanFactory(organisation=organisation, **stored_values)
        return planner_client.patch(f"/plans/{plan.id}", changes).json()

    return create_and_patch_plan


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Weekly check"},
        {"leadDays": 3},
        {"scheduleBasis": "completion_date"},
        {"active": False},
        {"intervalValue": 1, "intervalUnit": "week", "startDate": "2027-03-01", "active": True},
    ],
)
def test_edit_with_the_same_recurrence_leaves_next_due(edit_plan, changes):
    assert edit_plan(STARTED, changes)["nextDue"] == "2027-03-08"


@pytest.mark.parametrize(
    ("changes", "expected_next_due"),
    [
        ({"intervalValue": 2}, "2027-03-29"),
        ({"intervalUnit": "month"}, "2027-04-01"),
        ({"startDate": "2027-03-03"}, "2027-03-24"),
        ({"startDate": "2027-06-01"}, "2027-06-01"),
    ],
)
def test_new_recurrence_continues_on_or_after_today(edit_plan, changes, expected_next_due):
    assert edit_plan(STARTED, changes)["nextDue"] == expected_next_due


def test_new_recurrence_follows_an_order_generated_ahead(edit_plan):
    stored_values = {**STARTED, "last_generated": "2027-03-29", "next_due": "2027-04-05"}

    assert edit_plan(stored_values, {"intervalUnit": "day"})["nextDue"] == "2027-03-30"


def test_new_recurrence_of_a_plan_without_orders_begins_at_the_start_date(edit_plan):
    assert edit_plan({}, {"startDate": "2027-02-10"})["nextDue"] == "2027-02-10"


def test_new_interval_keeps_a_first_due_date_in_the_past(edit_plan):
    assert edit_plan({}, {"intervalValue": 2})["nextDue"] == "2027-03-01"


def test_new_interval_does_not_return_to_a_skipped_start_date(edit_plan):
    stored_values = {"start_date": "2025-01-31", "next_due": "2027-03-31"}

    assert edit_plan(stored_values, {"intervalValue": 3})["nextDue"] == "2027-04-30"


def test_new_start_date_replaces_a_skipped_one(edit_plan):
    stored_values = {"start_date": "2025-01-31", "next_due": "2027-03-31"}

    assert edit_plan(stored_values, {"startDate": "2027-03-20"})["nextDue"] == "2027-03-20"


def test_reactivation_skips_the_inactive_period(edit_plan):
    assert edit_plan({**STARTED, "active": False}, {"active": True})["nextDue"] == "2027-03-29"


def test_reactivation_includes_today(edit_plan):
    stored_values = {"start_date": "2027-01-24", "active": False}

    assert edit_plan(stored_values, {"active": True})["nextDue"] == "2027-03-24"


def test_reactivation_does_not_repeat_a_generated_due_date(edit_plan):
    stored_values = {
        "start_date": "2027-03-24",
        "last_generated": "2027-03-24",
        "next_due": "2027-04-24",
        "active": False,
    }

    assert edit_plan(stored_values, {"active": True})["nextDue"] == "2027-04-24"


def test_reactivation_with_a_new_interval_skips_the_inactive_period(edit_plan):
    record = edit_plan({"active": False}, {"active": True, "intervalUnit": "week"})

    assert record["nextDue"] == "2027-03-29"


def test_reactivation_on_completion_basis_steps_from_next_due(edit_plan):
    stored_values = {
        **STARTED,
        "schedule_basis": "completion_date",
        "next_due": "2027-03-11",
        "active": False,
    }

    assert edit_plan(stored_values, {"active": True})["nextDue"] == "2027-03-25"


def test_step_keeps_its_id_when_another_is_inserted(edit_plan):
    step = {"id": str(uuid.uuid4()), "text": "Check oil", "measurement": None}

    record = edit_plan({"steps": [step]}, {"steps": [{"text": "Lock out"}, step]})

    assert record["steps"][1] == step


def test_patch_validates_each_step_in_full(edit_plan):
    assert list(edit_plan({}, {"steps": [{}]})["fields"]) == ["steps.0.text"]


def test_recipient_group_of_an_email_plan_cannot_be_removed(organisation, edit_plan):
    group = RecipientGroupFactory(organisation=organisation)

    error = edit_plan({"output": "email", "recipient_group": group}, {"recipientGroupId": None})

    assert list(error["fields"]) == ["recipientGroupId"]


def test_plan_cannot_move_to_another_object(organisation, edit_plan):
    error = edit_plan({}, {"objectId": ObjectFactory(organisation=organisation).id})

    assert error["fields"] == {"objectId": ["A plan cannot be moved to another object."]}


def test_rejected_edit_changes_nothing(edit_plan):
    edit_plan({}, {"intervalValue": 3, "output": "email"})

    assert (MaintenancePlan.objects.get().interval_value, ObjectChange.objects.count()) == (1, 0)


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"intervalValue": 3}, "Every 3 months from 1 Mar 2027"),
        ({"startDate": "2027-04-15"}, "Every month from 15 Apr 2027"),
        ({"leadDays": 1}, "Every month from 1 Mar 2027, 1 lead day"),
        ({"active": False}, "Every month from 1 Mar 2027, inactive"),
        (
            {"scheduleBasis": "completion_date"},
            "Every month from 1 Mar 2027, counted from completion",
        ),
    ],
)
def test_schedule_change_is_logged_with_old_and_new_value(edit_plan, changes, expected_text):
    edit_plan({}, changes)

    change = ObjectChange.objects.get(kind="plan_schedule")
    assert (change.old_value, change.new_value) == ("Every month from 1 Mar 2027", expected_text)


def test_schedule_change_is_logged_on_the_object_with_plan_and_user(edit_plan, planner):
    edit_plan({"title": "Leak test", "object__code": "M1"}, {"leadDays": 7})

    change = ObjectChange.objects.get(object__code="M1")
    assert (change.plan_title, change.changed_by) == ("Leak test", planner)


def test_title_change_is_not_logged(edit_plan):
    edit_plan({}, {"title": "Leak test"})

    assert ObjectChange.objects.count() == 0


def test_deleting_a_plan_without_orders_leaves_a_tombstone(organisation, planner_client):
    plan = PlanFactory(organisation=organisation)

    planner_client.delete(f"/plans/{plan.id}")

    assert (MaintenancePlan.objects.count(), Tombstone.objects.get().record_id) == (0, plan.id)


def test_plan_with_orders_cannot_be_deleted(organisation, planner_client):
    plan = PlanFactory(organisation=organisation)
    OrderFactory(organisation=organisation, plan=plan, status="cancelled")

    response = planner_client.delete(f"/plans/{plan.id}")

    assert (response.status_code, response.json()["code"]) == (422, "plan_has_orders")
