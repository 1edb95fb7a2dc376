import re
from datetime import UTC, date, datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import (
    EventFactory,
    ObjectChangeFactory,
    ObjectFactory,
    OrderFactory,
    PlanFactory,
    ResourceFactory,
)
from wrenchline.documents.tests.factories import DoneOrderFactory, StepFactory
from wrenchline.logbook.scope import LogbookScope


def build_march_scope(root):
    return LogbookScope(root=root, start_date=date(2027, 3, 1), end_date=date(2027, 3, 31))


@pytest.fixture
def valve_event(organisation, vessel):
    """An event two levels below `vessel`."""
    fittings = ObjectFactory(organisation=organisation, parent=vessel)
    valve = ObjectFactory(organisation=organisation, parent=fittings, code="V1", name="Valve")
    return EventFactory(organisation=organisation, object=valve)


@pytest.fixture
def oversized_history(create_record):
    for _ in range(15):
        create_record(DoneOrderFactory, step_results=StepFactory.build_batch(200))


def test_download_is_named_after_the_object(vessel, technician_client):
    response = technician_client.get(f"/objects/{vessel.id}/logbook")

    assert response["Content-Disposition"] == 'attachment; filename="logbook-pv-01.pdf"'


def test_subtree_is_left_out_by_default(vessel, valve_event, read_logbook):
    assert "Valve" not in read_logbook(vessel)


def test_entry_from_the_subtree_names_its_object(vessel, valve_event, read_logbook):
    assert "Event: Fault Valve (V1)" in read_logbook(vessel, {"subtree": "true"})


def test_objects_of_the_subtree_are_listed_in_natural_order(organisation, vessel, read_logbook):
    for code in ("V10", "V2"):
        ObjectFactory(organisation=organisation, parent=vessel, code=code)

    assert re.findall(r"V\d+", read_logbook(vessel, {"subtree": "true"})) == ["V2", "V10"]


def test_subtree_excludes_other_objects(organisation, vessel, read_logbook):
    EventFactory(organisation=organisation)

    assert "No orders, events or changes." in read_logbook(vessel, {"subtree": "true"})


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"from": "", "to": "", "subtree": ""}, "Whole history"),
        ({"from": "2027-03-01"}, "History from 1 Mar 2027 Object"),
        ({"from": "2027-03-01", "to": "2027-03-31"}, "History from 1 Mar 2027 to 31 Mar 2027"),
    ],
)
def test_heading_states_the_date_range(vessel, read_logbook, query, expected):
    assert expected in read_logbook(vessel, query)


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [
        ("2027-02-28T10:59Z", 0),
        ("2027-02-28T11:00Z", 1),
        ("2027-03-31T10:59Z", 1),
        ("2027-03-31T11:00Z", 0),
    ],
)
def test_range_covers_whole_days_in_the_time_zone_of_the_organisation(db, instant, expected_count):
    root = ObjectFactory(organisation__time_zone="Pacific/Auckland")
    EventFactory(organisation=root.organisation, object=root, occurred_at=instant)
    ObjectChangeFactory(organisation=root.organisation, object=root, changed_at=instant)

    scope = build_march_scope(root)

    assert scope.select_events().count() == expected_count
    assert scope.select_changes().count() == expected_count


@pytest.mark.parametrize(
    ("due_month", "completion_month", "expected_count"),
    [(2, 2, 0), (2, 3, 1), (2, 4, 1), (3, 2, 1), (3, 4, 1), (4, 3, 1), (4, 4, 0)],
)
def test_range_covers_an_order_that_was_due_overdue_or_completed_in_it(
    vessel, create_record, due_month, completion_month, expected_count
):
    completed_at = datetime(2027, completion_month, 15, tzinfo=UTC)
    create_record(DoneOrderFactory, due_date=date(2027, due_month, 15), completed_at=completed_at)

    assert build_march_scope(vessel).select_orders().count() == expected_count


def test_range_covers_an_earlier_order_that_is_still_overdue(vessel, create_record):
    order = create_record(OrderFactory, due_date=date(2027, 1, 15))

    assert list(build_march_scope(vessel).select_orders()) == [order]


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ({"from": "1 March"}, "from"),
        ({"to": "9999-12-31"}, "to"),
        ({"from": "2027-03-02", "to": "2027-03-01"}, "to"),
        ({"subtree": "maybe"}, "subtree"),
    ],
)
def test_invalid_parameter_is_named(vessel, technician_client, query, field_name):
    response = technician_client.get(f"/objects/{vessel.id}/logbook", query)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


def test_oversized_logbook_is_refused_with_advice(vessel, oversized_history, technician_client):
    response = technician_client.get(f"/objects/{vessel.id}/logbook")

    assert response.json() == {
        "code": "logbook_too_large",
        "message": "This logbook would have 3,016 lines, and the limit is 3,000."
        " Choose a shorter date range.",
        "fields": {},
    }


def test_size_limit_counts_only_the_date_range(vessel, oversized_history, read_logbook):
    assert "No orders, events or changes." in read_logbook(vessel, {"from": "2027-04-01"})


def test_query_count_is_independent_of_entry_count(
    organisation, vessel, create_record, read_logbook, django_assert_num_queries
):
    def create_history():
        order = create_record(DoneOrderFactory, plan=create_record(PlanFactory))
        event = create_record(EventFactory, work_order=order, follow_up_order=order)
        ResourceFactory(organisation=organisation, work_order=order)
        ResourceFactory(organisation=organisation, event=event)
        create_record(ObjectChangeFactory, changed_by=event.created_by)

    create_history()
    with CaptureQueriesContext(connection) as initial_queries:
        read_logbook(vessel)
    expected_count = len(initial_queries)
    create_history()

    with django_assert_num_queries(expected_count):
        read_logbook(vessel)
