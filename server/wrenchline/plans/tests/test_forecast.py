from datetime import date

import pytest

from tests.factories import PlanFactory


@pytest.fixture(autouse=True)
def set_today(time_machine):
    time_machine.move_to("2027-01-15T08:00Z")


def get_forecast(client, first_day, last_day):
    results = client.get("/plans/forecast", {"from": first_day, "to": last_day}).json()["results"]
    return [result["dueDates"] for result in results]


def test_forecast_includes_both_ends_of_the_period(organisation, technician_client):
    plan = PlanFactory(organisation=organisation, interval_unit="week", start_date=date(2027, 3, 1))

    response = technician_client.get("/plans/forecast", {"from": "2027-03-08", "to": "2027-03-15"})

    assert response.json() == {
        "results": [{"planId": str(plan.id), "dueDates": ["2027-03-08", "2027-03-15"]}]
    }


def test_generated_order_is_not_forecast(organisation, planner_client):
    PlanFactory(organisation=organisation, start_date=date(2027, 1, 20), lead_days=7)
    planner_client.post("/generate")

    assert get_forecast(planner_client, "2027-01-01", "2027-02-28") == [["2027-02-20"]]


def test_missed_cycles_are_forecast_as_one_order(organisation, planner_client):
    PlanFactory(organisation=organisation, interval_unit="week", start_date=date(2027, 1, 1))

    forecast = get_forecast(planner_client, "2027-01-01", "2027-01-31")

    assert forecast == [["2027-01-01", "2027-01-22", "2027-01-29"]]


@pytest.mark.parametrize(
    ("basis", "expected_date"), [("due_date", "2027-03-31"), ("completion_date", "2027-03-28")]
)
def test_day_after_february_depends_on_basis(organisation, planner_client, basis, expected_date):
    PlanFactory(organisation=organisation, start_date=date(2027, 1, 31), schedule_basis=basis)

    assert get_forecast(planner_client, "2027-03-01", "2027-03-31") == [[expected_date]]


def test_completion_basis_steps_from_next_due(organisation, planner_client):
    PlanFactory(
        organisation=organisation,
        schedule_basis="completion_date",
        interval_value=30,
        interval_unit="day",
        start_date=date(2027, 3, 1),
        next_due=date(2027, 4, 9),
    )

    forecast = get_forecast(planner_client, "2027-03-01", "2027-05-31")

    assert forecast == [["2027-04-09", "2027-05-09"]]


@pytest.mark.parametrize(
    "plan_values",
    [
        pytest.param({"active": False}, id="inactive"),
        pytest.param({"object__status": "retired"}, id="retired object"),
        pytest.param({"interval_unit": "year", "start_date": date(2027, 2, 1)}, id="not due"),
    ],
)
def test_plan_is_omitted(organisation, planner_client, plan_values):
    PlanFactory(organisation=organisation, **plan_values)

    assert get_forecast(planner_client, "2027-03-01", "2027-03-31") == []


def test_plan_of_another_organisation_is_omitted(planner_client):
    PlanFactory()

    assert get_forecast(planner_client, "2027-03-01", "2027-03-31") == []


def test_out_of_service_object_is_forecast(organisation, planner_client):
    PlanFactory(organisation=organisation, object__status="out_of_service")

    assert get_forecast(planner_client, "2027-03-01", "2027-03-31") == [["2027-03-01"]]


def test_forecast_reaches_the_end_of_the_twelfth_month_ahead(organisation, planner_client):
    PlanFactory(organisation=organisation, start_date=date(2027, 1, 31))

    assert get_forecast(planner_client, "2028-01-01", "2028-01-31") == [["2028-01-31"]]


def test_period_beyond_twelve_months_is_rejected(planner_client):
    response = planner_client.get("/plans/forecast", {"from": "2028-01-01", "to": "2028-02-01"})

    assert response.json()["fields"] == {
        "to": ["The forecast reaches at most twelve months ahead."]
    }


@pytest.mark.parametrize(
    ("query", "expected_fields"),
    [
        ({}, ["from", "to"]),
        ({"from": "March", "to": "2027-03-31"}, ["from"]),
        ({"from": "0001-01-01", "to": "2027-03-31"}, ["from"]),
        ({"from": "2027-03-02", "to": "2027-03-01"}, ["to"]),
    ],
)
def test_invalid_period_is_rejected(planner_client, query, expected_fields):
    response = planner_client.get("/plans/forecast", query)

    assert (response.status_code, list(response.json()["fields"])) == (422, expected_fields)
