import pytest

from tests.clients import UserClient
from tests.factories import OrderFactory, PlanFactory, UserFactory


def list_numbers(client, query):
    return [record["number"] for record in client.get("/orders", query).json()["results"]]


@pytest.mark.parametrize(
    ("tab", "expected_numbers"),
    [("open", [1, 2, 3, 4]), ("due", [2, 3]), ("overdue", [1]), ("done", [6, 5])],
)
def test_tab_on_march_10(organisation, planner_client, time_machine, tab, expected_numbers):
    time_machine.move_to("2027-03-10T08:00Z")
    for number, due_date, status in [
        (1, "2027-03-09", "in_progress"),
        (2, "2027-03-10", "open"),
        (3, "2027-03-17", "in_progress"),
        (4, "2027-03-18", "open"),
        (5, "2027-03-09", "done"),
        (6, "2027-03-10", "cancelled"),
    ]:
        OrderFactory(organisation=organisation, number=number, due_date=due_date, status=status)

    assert list_numbers(planner_client, {"tab": tab}) == expected_numbers


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("now", "expected_numbers"), [("2027-01-10T10:59Z", []), ("2027-01-10T11:00Z", [1])]
)
def test_order_becomes_overdue_at_local_midnight(time_machine, now, expected_numbers):
    time_machine.move_to(now)
    user = UserFactory(organisation__time_zone="Pacific/Auckland")
    OrderFactory(organisation=user.organisation, number=1, due_date="2027-01-10")

    assert list_numbers(UserClient(user), {"tab": "overdue"}) == expected_numbers


@pytest.mark.parametrize("relation", ["object", "plan", "assignee"])
def test_orders_are_filtered_by_relation(organisation, technician, planner_client, relation):
    plan = PlanFactory(organisation=organisation)
    order = OrderFactory(organisation=organisation, number=1, plan=plan, assignee=technician)
    OrderFactory(organisation=organisation, number=2)

    assert list_numbers(planner_client, {f"{relation}Id": getattr(order, relation).id}) == [1]


@pytest.fixture
def closed_orders(organisation):
    return [
        OrderFactory(organisation=organisation, number=number, status=status, received_at=instant)
        for number, status, instant in [
            (1, "done", "2027-03-03T08:00Z"),
            (2, "done", "2027-03-01T08:00Z"),
            (3, "cancelled", "2027-03-02T08:00Z"),
            (4, "done", "2027-03-02T08:00Z"),
        ]
    ]


def test_done_tab_lists_the_latest_closed_order_first(planner_client, closed_orders):
    assert list_numbers(planner_client, {"tab": "done"}) == [1, 4, 3, 2]


@pytest.mark.parametrize("instant", ["2027-03-03T08:00:00.000Z", "2027-03-04T07:00:00+23:00"])
def test_received_before_excludes_its_bound(planner_client, closed_orders, instant):
    assert list_numbers(planner_client, {"receivedBefore": instant}) == [4, 3, 2]


def test_received_before_is_paged_by_offset(planner_client, closed_orders):
    query = {"tab": "done", "receivedBefore": "2027-04-01T00:00:00Z", "limit": 2, "offset": 2}

    assert list_numbers(planner_client, query) == [3, 2]


def test_received_before_omits_unfinished_orders(organisation, planner_client):
    OrderFactory(organisation=organisation)

    assert list_numbers(planner_client, {"receivedBefore": "2999-01-01T00:00:00Z"}) == []


@pytest.mark.parametrize(
    ("text", "expected_numbers"),
    [
        pytest.param("12", [12], id="whole number"),
        pytest.param("#120", [120], id="number with prefix"),
        pytest.param("FILTER", [12], id="title in another case"),
        pytest.param("lathe", [120], id="object name"),
        pytest.param("p-7", [12], id="object code"),
        pytest.param("kuhl", [12], id="without the accent"),
        pytest.param("láthe", [120], id="with an extra accent"),
        pytest.param("lathe replace", [120], id="words in different fields"),
        pytest.param("lathe filter", [], id="words of different orders"),
        pytest.param("%", [120], id="literal percent sign"),
        pytest.param("_", [], id="literal underscore"),
        pytest.param("\\", [], id="literal backslash"),
        pytest.param("9" * 30, [], id="number beyond the column range"),
        pytest.param(" ", [12, 120], id="blank"),
    ],
)
def test_search_matches(organisation, planner_client, text, expected_numbers):
    for number, title, code, name in [
        (12, "Replace filter", "P-7", "Kühlpumpe"),
        (120, "Replace belt at 80% wear", "M-3", "Lathe"),
    ]:
        OrderFactory(
            organisation=organisation,
            number=number,
            title=title,
            object__code=code,
            object__name=name,
        )

    assert list_numbers(planner_client, {"search": text}) == expected_numbers


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("tab", "late"),
        ("status", "paused"),
        ("objectId", "7"),
        ("search", "a\x00b"),
        ("search", "x" * 121),
        ("receivedBefore", "yesterday"),
        ("receivedBefore", "2027-02-30T00:00:00Z"),
        ("receivedBefore", "0001-01-01T00:00:00+12:00"),
    ],
)
def test_invalid_parameter_is_rejected(planner_client, parameter, value):
    response = planner_client.get("/orders", {parameter: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [parameter])


def test_listed_order_equals_the_response_of_its_last_write(organisation, technician_client):
    order = OrderFactory(organisation=organisation)
    started_order = technician_client.post(f"/orders/{order.id}/start").json()

    assert technician_client.get("/orders").json()["results"] == [started_order]
