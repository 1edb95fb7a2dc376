import pytest

from tests.factories import CodeFactory


@pytest.fixture
def definitions(planner_client):
    starters = planner_client.get("/reports/catalogue").json()["starters"]
    return {starter["key"]: starter["definition"] for starter in starters}


def select_values(result, *keys):
    return [tuple(row[key] for key in keys) for row in result["rows"]]


def test_every_starter_can_be_saved_as_a_template(planner_client, definitions):
    responses = [planner_client.post("/templates", body) for body in definitions.values()]

    assert [response.status_code for response in responses] == [201] * 7


@pytest.mark.parametrize("file_format", ["xlsx", "pdf"])
def test_every_starter_can_be_exported_without_records(export_report, definitions, file_format):
    responses = [export_report(file_format, **body) for body in definitions.values()]

    assert [response.status_code for response in responses] == [200] * 7


def test_overdue_orders_lists_unfinished_orders_oldest_first(create_order, run_report, definitions):
    create_order(number=1, due_date="2027-03-29")
    create_order(number=2, due_date="2027-03-20", status="in_progress")
    create_order(number=3, due_date="2027-03-30")
    create_order(number=4, due_date="2027-03-01", status="cancelled")

    result = run_report(**definitions["overdue_orders"])

    assert select_values(result, "number", "daysLate") == [(2, 10), (1, 1)]
    assert result["totals"] == {"count": 2, "daysLate": "5.5"}


def test_on_time_completion_gives_the_share_of_each_month(
    create_order, create_done_order, run_report, definitions
):
    create_done_order(due_date="2027-01-10", completed_at="2027-01-10T09:00Z")
    create_done_order(due_date="2027-02-27", completed_at="2027-03-02T09:00Z")
    create_done_order(due_date="2027-03-10", completed_at="2027-03-09T09:00Z")
    create_order(due_date="2027-03-10")

    result = run_report(**definitions["on_time_completion_by_month"])

    assert select_values(result, "month", "count", "completedOnTime")[9:] == [
        ("2027-01-01", 1, 1.0),
        ("2027-02-01", 0, None),
        ("2027-03-01", 2, 0.5),
    ]
    assert result["totals"] == {"count": 3, "completedOnTime": 0.667, "daysLate": "1.0"}


def test_faults_by_object_ranks_the_objects(
    create_object, create_event, create_resource, run_report, definitions
):
    lathe, mill = create_object(code="M1"), create_object(code="M2")
    create_event(object=lathe)
    create_event(object=lathe, type="repair")
    create_event(object=mill)
    create_resource(event=create_event(object=mill), minutes=45)

    result = run_report(**definitions["faults_by_object"])

    assert select_values(result, "objectCode", "count") == [("M2", 2), ("M1", 1)]
    assert result["totals"] == {"count": 3, "staffMinutes": 45}


def test_faults_by_cause_includes_faults_without_a_code(
    organisation, create_event, run_report, definitions
):
    wear = CodeFactory(organisation=organisation, list="cause", code="C1")
    for cause_code in (wear, wear, None):
        create_event(cause_code=cause_code)

    result = run_report(**definitions["faults_by_cause"])

    assert select_values(result, "causeCode", "count") == [("C1", 2), ("No code", 1)]
    assert result["totals"] == {"count": 3, "staffMinutes": 0}


def test_staff_time_by_person_ranks_by_time(
    planner, technician, create_event, create_resource, create_part, run_report, definitions
):
    create_resource(person=technician, minutes=30)
    create_resource(person=technician, minutes=15, event=create_event())
    create_resource(person=planner, minutes=120)
    create_part()

    result = run_report(**definitions["staff_time_by_person"])

    assert select_values(result, "person", "minutes") == [("Sam Okafor", 120), ("Alex Reed", 45)]
    assert result["totals"] == {"count": 3, "minutes": 165}


def test_spare_parts_used_adds_each_part_in_its_unit(
    create_resource, create_part, run_report, definitions
):
    create_part(part_name="Oil", quantity="1.5", unit="l")
    create_part(part_name="Oil", quantity="2", unit="l")
    create_part(part_name="Seal", quantity="4", unit="pcs")
    create_resource()

    result = run_report(**definitions["spare_parts_used"])

    assert select_values(result, "partName", "quantity", "unit") == [
        ("Oil", "3.500000", "l"),
        ("Seal", "4.000000", "pcs"),
    ]
    assert result["totals"] == {"count": 3, "quantity": None}


def test_measurements_out_of_limit_lists_only_flagged_readings(
    create_resource, run_report, definitions
):
    create_resource(kind="measurement", measured_value=12, upper_limit=10, out_of_limit=True)
    create_resource(kind="measurement", measured_value=10, upper_limit=10)

    result = run_report(**definitions["measurements_out_of_limit"])

    assert select_values(result, "measuredValue", "upperLimit") == [("12.000000", "10.000000")]
    assert result["totals"] == {"count": 1}
