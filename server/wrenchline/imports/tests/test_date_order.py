from datetime import date

import pytest

from wrenchline.plans.models import MaintenancePlan


def build_file(*start_dates):
    rows = "".join(f"M1,Plan {index},monthly,{text}\n" for index, text in enumerate(start_dates))
    return f"object,title,interval,start date\n{rows}"


def get_first_start_date():
    return MaintenancePlan.objects.get(title="Plan 0").start_date


def test_preview_of_an_ambiguous_column_is_a_question(plan_client):
    response = plan_client.request_action("preview", build_file("05/05/2027", "03/04/2027"))

    assert response.json() == {
        "dateQuestion": {
            "rowNumber": 3,
            "value": "03/04/2027",
            "dayFirst": "2027-04-03",
            "monthFirst": "2027-03-04",
        },
        "result": None,
    }


def test_commit_of_an_ambiguous_column_is_refused_even_when_skipping(plan_client):
    response = plan_client.request_action("commit", build_file("03/04/2027"), skipInvalidRows=True)

    assert (response.status_code, response.json()["code"]) == (422, "date_order_required")


@pytest.mark.parametrize(
    ("date_order", "expected_date"),
    [("day_first", date(2027, 4, 3)), ("month_first", date(2027, 3, 4))],
)
def test_answer_decides_the_order(plan_client, date_order, expected_date):
    plan_client.commit_file(build_file("03/04/2027"), dateOrder=date_order)

    assert get_first_start_date() == expected_date


@pytest.mark.parametrize(
    ("other_text", "expected_date"), [("13/04/27", date(2027, 4, 3)), ("4/13/27", date(2027, 3, 4))]
)
def test_one_unambiguous_value_decides_the_column(plan_client, other_text, expected_date):
    plan_client.commit_file(build_file("03/04/27", other_text))

    assert get_first_start_date() == expected_date


@pytest.mark.parametrize("other_texts", [["2027-04-13"], ["13/04/2027", "04/13/2027"]])
def test_iso_or_contradicting_values_decide_nothing(plan_client, other_texts):
    response = plan_client.request_action("preview", build_file("03/04/2027", *other_texts))

    assert response.json()["dateQuestion"]["value"] == "03/04/2027"


def test_date_that_contradicts_the_answer_is_invalid(plan_client):
    assert plan_client.list_errors(build_file("04/13/2027"), dateOrder="day_first") == [
        (2, "This column's dates have the day first, but not this one.")
    ]
