from functools import partial

import pytest

from tests.factories import (
    AttachmentFactory,
    EventFactory,
    ObjectChangeFactory,
    ObjectFactory,
    OrderFactory,
    ResourceFactory,
)

MARCH_1 = "2027-03-01T09:00:00Z"
MARCH_2 = "2027-03-02T09:00:00Z"
MARCH_3 = "2027-03-03T09:00:00Z"


@pytest.fixture
def machine(organisation):
    return ObjectFactory(organisation=organisation)


@pytest.fixture
def create_record(organisation, machine):
    return lambda factory, **fields: factory(organisation=organisation, object=machine, **fields)


@pytest.fixture
def get_page(technician_client, machine):
    return lambda **query: technician_client.get(f"/objects/{machine.id}/history", query).json()


def test_history_omits_other_objects(organisation, get_page):
    OrderFactory(organisation=organisation)
    EventFactory(organisation=organisation)
    ObjectChangeFactory(organisation=organisation)

    assert get_page() == {"results": [], "nextCursor": None}


def test_entries_of_all_types_are_merged_newest_first(create_record, get_page):
    create_record(OrderFactory, created_at=MARCH_2)
    create_record(EventFactory, occurred_at=MARCH_1)
    create_record(ObjectChangeFactory, changed_at=MARCH_3)

    entries = get_page()["results"]

    assert [(entry["type"], entry["at"]) for entry in entries] == [
        ("change", MARCH_3),
        ("order", MARCH_2),
        ("event", MARCH_1),
    ]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, MARCH_1),
        ({"cancelled_at": MARCH_3}, MARCH_3),
        ({"cancelled_at": MARCH_3, "completed_at": MARCH_2}, MARCH_2),
    ],
)
def test_order_time_is_completion_else_cancellation_else_creation(
    create_record, get_page, fields, expected
):
    create_record(OrderFactory, created_at=MARCH_1, **fields)

    assert get_page()["results"][0]["at"] == expected


def test_entry_holds_the_same_json_as_the_rest_resources(
    organisation, technician_client, create_record, get_page
):
    order = create_record(OrderFactory, created_at=MARCH_1)
    resource = ResourceFactory(organisation=organisation, work_order=order)
    AttachmentFactory.create_batch(2, organisation=organisation, work_order=order)

    [entry] = get_page()["results"]

    assert entry == {
        "id": str(order.id),
        "type": "order",
        "at": MARCH_1,
        "order": technician_client.get(f"/orders/{order.id}").json(),
        "event": None,
        "change": None,
        "resources": [technician_client.get(f"/resources/{resource.id}").json()],
        "attachmentCount": 2,
    }


def test_entry_omits_resources_of_a_foreign_parent_with_the_same_id(create_record, get_page):
    foreign_resource = ResourceFactory()
    create_record(EventFactory, id=foreign_resource.work_order_id)

    assert get_page()["results"][0]["resources"] == []


def test_voided_event_stays_in_the_history(create_record, get_page):
    create_record(EventFactory, voided_at=MARCH_2, void_reason="Wrong machine")

    assert get_page()["results"][0]["event"]["voidReason"] == "Wrong machine"


def test_paging_returns_each_entry_of_one_instant_once(create_record, get_page):
    orders = [create_record(OrderFactory, created_at=MARCH_1) for _ in range(3)]
    events = [create_record(EventFactory, occurred_at=MARCH_1) for _ in range(3)]

    first_page = get_page(limit=3)
    second_page = get_page(limit=3, cursor=first_page["nextCursor"])

    entry_ids = [entry["id"] for entry in first_page["results"] + second_page["results"]]
    assert entry_ids == sorted((str(record.id) for record in orders + events), reverse=True)
    assert second_page["nextCursor"] is None


def test_new_entry_does_not_shift_the_next_page(create_record, get_page):
    create_event = partial(create_record, EventFactory)
    create_event(occurred_at=MARCH_1)
    create_event(occurred_at="2027-03-02T09:00:00.123456Z")
    cursor = get_page(limit=1)["nextCursor"]
    create_event(occurred_at=MARCH_3)

    assert [entry["at"] for entry in get_page(cursor=cursor)["results"]] == [MARCH_1]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [("cursor", "yesterday"), ("cursor", "a_b"), ("limit", 0), ("limit", 501)],
)
def test_invalid_parameter_is_reported_by_name(get_page, parameter, value):
    assert list(get_page(**{parameter: value})["fields"]) == [parameter]


@pytest.mark.parametrize("row_count", [1, 5])
def test_query_count_is_independent_of_row_count(
    organisation, create_record, get_page, django_assert_num_queries, row_count
):
    for _ in range(row_count):
        ResourceFactory(organisation=organisation, work_order=create_record(OrderFactory))
        create_record(EventFactory)
        create_record(ObjectChangeFactory)

    with django_assert_num_queries(7):
        get_page()
