from datetime import date
from unittest.mock import ANY

import pytest

from tests.factories import ObjectFactory, OrderFactory, UserFactory
from wrenchline.imports.tests.helpers import get_counts
from wrenchline.objects.models import ObjectChange
from wrenchline.plans.models import MaintenancePlan

FULL_FILE = (
    "Object code,Title,Kind,Interval,Start date,Lead days,Steps,Assignee\n"
    "m1,Service,Inspection,3 months,2027-05-31,7,Drain; Refill,alex reed"
)


def test_every_field_is_stored(plan_client, machine, technician):
    plan_client.commit_file(FULL_FILE)

    plan = MaintenancePlan.objects.get()
    assert (plan.object, plan.title, plan.kind) == (machine, "Service", "inspection")
    assert (plan.interval_value, plan.interval_unit, plan.lead_days) == (3, "month", 7)
    assert (plan.start_date, plan.next_due) == (date(2027, 5, 31), date(2027, 5, 31))
    assert [step["text"] for step in plan.steps] == ["Drain", "Refill"]
    assert plan.default_assignee == technician


def test_imported_plan_is_unchanged_by_saving_it_in_the_editor(plan_client, technician):
    plan_client.commit_file(FULL_FILE)
    [plan] = plan_client.get("/plans").json()["results"]

    assert plan_client.patch(f"/plans/{plan['id']}", plan).json() == {**plan, "version": 2}


def test_preview_describes_the_plan(plan_client, technician):
    assert plan_client.preview_file(FULL_FILE)["plans"] == [
        {
            "objectCode": "M1",
            "objectName": "Lathe",
            "title": "Service",
            "kind": "inspection",
            "schedule": "Every 3 months from 31 May 2027, 7 lead days",
            "nextDue": "2027-05-31",
            "outcome": "new",
        }
    ]


def test_new_plan_defaults_to_today_and_the_chosen_kind(plan_client):
    plan_client.commit_file("object,title,interval\nM1,Oil,weekly", defaultKind="inspection")

    plan = MaintenancePlan.objects.get()
    assert (plan.kind, plan.next_due) == ("inspection", date(2027, 3, 10))


def test_second_import_after_generation_changes_nothing(plan_client, technician):
    content = FULL_FILE.replace("2027-05-31", "2027-01-31")
    plan_client.commit_file(content)
    plan_client.post("/generate")

    result = plan_client.commit_file(content)

    assert get_counts(result) == {"unchanged": 1}
    assert MaintenancePlan.objects.get().next_due == date(2027, 4, 30)


@pytest.mark.parametrize(
    ("header", "cells"), [("Interval,Unit", "6,Weeks"), ("Interval (weeks)", "6")]
)
def test_interval_unit_may_come_from_a_column_or_the_header(plan_client, header, cells):
    plan_client.commit_file(f"object,title,{header}\nM1,Oil,{cells}")

    plan = MaintenancePlan.objects.get()
    assert (plan.interval_value, plan.interval_unit) == (6, "week")


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        (",Oil,weekly,", "A plan needs the code of its object."),
        ("X9,Oil,weekly,", "No object has this code. Import your objects first."),
        ("M1,,weekly,", "A plan needs a title."),
        ("M1,Oil,,", "A new plan needs an interval."),
        ("M1,Oil,6,", "Add a unit, as in “6 months”."),
        ("M1,Oil,weekly,outsider@example.com", "No user has this e-mail address or name."),
        ("M1,Oil,weekly,Kim Lee", "Kim Lee is deactivated."),
        ("M1,Oil,weekly,Jo Park", "Several users have this name. Give the e-mail address."),
    ],
)
def test_invalid_row_is_reported_with_its_cause(plan_client, organisation, cells, expected_message):
    ObjectFactory(code="X9")
    UserFactory(email="outsider@example.com")
    UserFactory(organisation=organisation, display_name="Kim Lee", active=False)
    UserFactory.create_batch(2, organisation=organisation, display_name="Jo Park")

    errors = plan_client.list_errors(f"object,title,interval,assignee\n{cells}")

    assert errors == [(2, expected_message)]


def test_repeated_object_and_title_is_an_error_that_names_both_rows(plan_client):
    assert plan_client.list_errors("object,title,interval\nM1,Oil,daily\nm1,OIL,weekly") == [
        (2, "Rows 2 and 3 have the same object and title."),
        (3, "Rows 2 and 3 have the same object and title."),
    ]


def test_title_of_two_stored_plans_is_an_error(plan_client, create_plan):
    create_plan()
    create_plan()

    assert plan_client.list_errors("object,title,interval\nM1,Service,weekly") == [
        (2, "This object has several plans with this title. Rename one.")
    ]


def test_empty_cells_erase_nothing(plan_client, technician):
    plan_client.commit_file(FULL_FILE)

    result = plan_client.commit_file(f"{FULL_FILE.splitlines()[0]}\nM1,SERVICE,,,,,,")

    assert get_counts(result) == {"unchanged": 1}


@pytest.mark.parametrize("method", ["import", "patch"])
def test_new_interval_is_logged_and_rescheduled_as_an_edit_is(plan_client, create_plan, method):
    plan = create_plan(last_generated=date(2027, 3, 1), next_due=date(2027, 4, 1))

    if method == "import":
        plan_client.commit_file("object,title,interval\nM1,Service,weekly")
    else:
        plan_client.patch(f"/plans/{plan.id}", {"intervalUnit": "week"})

    assert MaintenancePlan.objects.get().next_due == date(2027, 3, 15)
    assert list(ObjectChange.objects.values_list("plan_title", "old_value", "new_value")) == [
        ("Service", "Every month from 1 Mar 2027", "Every week from 1 Mar 2027")
    ]


def test_change_outside_the_schedule_leaves_next_due_alone(plan_client, create_plan):
    create_plan(last_generated=date(2027, 3, 1), next_due=date(2027, 4, 1))

    plan_client.commit_file("object,title,kind\nM1,Service,maintenance")

    plan = MaintenancePlan.objects.get()
    assert (plan.kind, plan.next_due) == ("maintenance", date(2027, 4, 1))


def test_stored_step_keeps_its_id_and_measurement(plan_client, create_plan):
    measurement = {"unit": "bar", "lowerLimit": None, "upperLimit": "10.000000"}
    step = {
        "id": "5e0f6d2c-1f0b-4c57-9d0e-0a3c7b1e2f44",
        "text": "Read",
        "measurement": measurement,
    }
    create_plan(steps=[step])

    plan_client.commit_file("object,title,steps\nM1,Service,Start; Read")

    new_step = {"id": ANY, "text": "Start", "measurement": None}
    assert MaintenancePlan.objects.get().steps == [new_step, step]


def test_new_calibration_interval_updates_the_instrument(plan_client, create_object, create_plan):
    gauge = create_object(code="G1", type="measuring_instrument")
    create_plan(object=gauge, is_calibration=True, certificate_date=date(2027, 1, 15))

    plan_client.commit_file("object,title,interval\nG1,Service,2 years")

    gauge.refresh_from_db()
    assert gauge.calibrated_until == date(2029, 1, 15)


def test_due_order_count_agrees_with_generation(plan_client, create_object, create_plan):
    create_object(code="OLD", status="retired")
    create_plan(title="Inactive", active=False)
    blocked_plan = create_plan(title="Has an order")
    OrderFactory(organisation=blocked_plan.organisation, plan=blocked_plan)

    result = plan_client.commit_file(
        "object,title,interval,start date,lead days\n"
        "M1,Overdue,weekly,2027-01-01,0\n"
        "M1,In lead time,weekly,2027-03-17,7\n"
        "M1,Not yet due,weekly,2027-03-18,7\n"
        "M1,Inactive,,,\n"
        "M1,Has an order,,,\n"
        "OLD,Retired,weekly,2027-01-01,0\n"
    )

    assert (result["dueOrderCount"], plan_client.post("/generate").json()["createdCount"]) == (2, 2)
