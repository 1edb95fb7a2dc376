import uuid

import pytest

from tests.factories import ObjectFactory, UserFactory
from wrenchline.plans.models import MaintenancePlan


@pytest.fixture
def create_plan(organisation, planner_client):
    body = {
        "objectId": ObjectFactory(organisation=organisation).id,
        "title": "Monthly inspection",
        "kind": "inspection",
        "intervalValue": 1,
        "intervalUnit": "month",
        "startDate": "2027-01-31",
    }
    return lambda values: planner_client.post("/plans", {**body, **values})


def test_first_due_date_is_the_start_date(create_plan):
    record = create_plan({}).json()

    assert (record["nextDue"], record["lastGenerated"]) == ("2027-01-31", None)


def test_next_due_cannot_be_set(create_plan):
    assert create_plan({"nextDue": "2030-01-01"}).json()["nextDue"] == "2027-01-31"


@pytest.mark.parametrize(
    ("field_name", "expected_value"),
    [
        ("scheduleBasis", "due_date"),
        ("leadDays", 0),
        ("steps", []),
        ("output", "none"),
        ("active", True),
        ("isCalibration", False),
    ],
)
def test_optional_field_takes_its_default(create_plan, field_name, expected_value):
    assert create_plan({}).json()[field_name] == expected_value


def test_each_new_step_gets_its_own_id(create_plan):
    steps = create_plan({"steps": [{"text": "Check oil"}] * 2}).json()["steps"]

    assert len({uuid.UUID(step["id"]) for step in steps}) == 2


def test_step_limits_are_exact_decimals(create_plan):
    step = {"text": "Temperature", "measurement": {"unit": "°C", "upperLimit": "-18.000001"}}

    [step] = create_plan({"steps": [step]}).json()["steps"]

    assert step["measurement"] == {"unit": "°C", "lowerLimit": None, "upperLimit": "-18.000001"}


@pytest.mark.parametrize(("step_count", "expected_status"), [(200, 201), (201, 422)])
def test_checklist_is_limited_to_200_steps(create_plan, step_count, expected_status):
    assert create_plan({"steps": [{"text": "Check"}] * step_count}).status_code == expected_status


def test_step_limit_is_stated(create_plan):
    response = create_plan({"steps": [{"text": "Check"}] * 201})

    assert response.json()["fields"] == {"steps": ["A checklist can have at most 200 steps."]}


@pytest.mark.parametrize("output", ["email", "both"])
def test_email_output_needs_a_recipient_group(create_plan, output):
    response = create_plan({"output": output})

    assert response.json()["fields"] == {"recipientGroupId": ["Choose who receives the e-mail."]}


def test_deactivated_user_cannot_be_the_default_assignee(organisation, create_plan):
    user = UserFactory(organisation=organisation, display_name="Kim Lee", active=False)

    response = create_plan({"defaultAssigneeId": user.id})

    assert response.json()["fields"] == {"defaultAssigneeId": ["Kim Lee is deactivated."]}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("objectId", None),
        ("title", " "),
        ("title", "x" * 121),
        ("kind", "repair"),
        ("intervalValue", 0),
        ("intervalValue", 1000),
        ("intervalValue", 1.5),
        ("intervalUnit", "hour"),
        ("scheduleBasis", "meter"),
        ("startDate", "2027-02-29"),
        ("startDate", "1899-12-31"),
        ("startDate", "9999-12-31"),
        ("startDate", "2027-01-31T00:00:00Z"),
        ("startDate", 20270131),
        ("leadDays", -1),
        ("leadDays", 91),
        ("output", "fax"),
        ("active", None),
        ("steps", None),
        ("steps", "Check oil"),
        ("steps", [{"id": "00000000-0000-4000-8000-000000000001", "text": "Check oil"}] * 2),
    ],
)
def test_invalid_value_is_rejected(create_plan, field_name, value):
    response = create_plan({field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])
    assert MaintenancePlan.objects.count() == 0


@pytest.mark.parametrize(
    ("step_values", "expected_path"),
    [
        ({"text": ""}, "steps.1.text"),
        ({"text": "x" * 501}, "steps.1.text"),
        ({"text": "a\x00b"}, "steps.1.text"),
        ({"id": 2}, "steps.1.id"),
        ({"measurement": "bar"}, "steps.1.measurement"),
        ({"measurement": {"lowerLimit": "NaN"}}, "steps.1.measurement.lowerLimit"),
        ({"measurement": {"upperLimit": "1e30"}}, "steps.1.measurement.upperLimit"),
        ({"measurement": {"lowerLimit": "9", "upperLimit": "5"}}, "steps.1.measurement.lowerLimit"),
    ],
)
def test_invalid_step_is_reported_by_index(create_plan, step_values, expected_path):
    response = create_plan({"steps": [{"text": "Check oil"}, {"text": "Pressure", **step_values}]})

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_path])
