import pytest

from tests.factories import PlanFactory

MONTHLY = {"intervalValue": 1, "intervalUnit": "month", "startDate": "2027-01-31"}


@pytest.fixture(autouse=True)
def set_today(time_machine):
    time_machine.move_to("2027-01-15T08:00Z")


@pytest.fixture
def started_plan(organisation):
    return PlanFactory(
        organisation=organisation,
        start_date="2027-01-31",
        last_generated="2027-01-31",
        next_due="2027-02-28",
    )


def preview_dates(client, values):
    return client.post("/plans/preview", {**MONTHLY, **values}).json()["dueDates"]


def test_new_plan_begins_at_its_start_date(planner_client):
    due_dates = preview_dates(planner_client, {})

    assert due_dates == ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]


def test_past_start_date_gives_one_overdue_date(planner_client):
    due_dates = preview_dates(planner_client, {"startDate": "2026-06-01"})

    assert due_dates == ["2026-06-01", "2027-02-01", "2027-03-01", "2027-04-01"]


def test_completion_basis_steps_from_the_previous_date(planner_client):
    due_dates = preview_dates(planner_client, {"scheduleBasis": "completion_date"})

    assert due_dates == ["2027-01-31", "2027-02-28", "2027-03-28", "2027-04-28"]


def test_unchanged_plan_begins_at_its_next_due_date(planner_client, started_plan):
    assert preview_dates(planner_client, {"planId": started_plan.id})[0] == "2027-02-28"


def test_edited_plan_follows_its_last_order(planner_client, started_plan):
    due_dates = preview_dates(planner_client, {"planId": started_plan.id, "intervalUnit": "week"})

    assert due_dates == ["2027-02-07", "2027-02-14", "2027-02-21", "2027-02-28"]


def test_preview_stores_nothing(planner_client, started_plan):
    preview_dates(planner_client, {"planId": started_plan.id, "intervalUnit": "week"})

    started_plan.refresh_from_db()
    assert (started_plan.interval_unit, started_plan.version) == ("month", 0)


def test_longest_interval_from_the_latest_date_does_not_overflow(planner_client):
    values = {"intervalValue": 999, "intervalUnit": "year", "startDate": "2999-12-31"}

    assert preview_dates(planner_client, values)[-1] == "5996-12-31"


@pytest.mark.parametrize(
    ("field_name", "value"), [("intervalValue", 0), ("intervalUnit", "hour"), ("startDate", "")]
)
def test_invalid_schedule_is_rejected(planner_client, field_name, value):
    response = planner_client.post("/plans/preview", {**MONTHLY, field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])
