import pytest

from tests.factories import ObjectFactory, OrderFactory
from wrenchline.objects.models import MaintenanceObject, ObjectChange
from wrenchline.orders.models import WorkOrder
from wrenchline.sync.tests.devices import Device


@pytest.fixture
def objects_by_name(organisation):
    """Four objects, each the parent of the next."""
    records = {}
    parent = None
    for name in ["Site", "Line", "Press", "Pump"]:
        records[name] = ObjectFactory(
            organisation=organisation, name=name, parent=parent, nav_x=10, nav_y=20
        )
        parent = records[name]
    return records


@pytest.fixture
def retire_object(planner_client, objects_by_name):
    def send_request(name, children="keep", orders="keep"):
        path = f"/objects/{objects_by_name[name].id}/retire"
        return planner_client.post(path, {"children": children, "orders": orders})

    return send_request


def get_logged_changes():
    return sorted(ObjectChange.objects.values_list("object__name", "old_value", "new_value"))


def test_response_is_the_retired_object(retire_object):
    record = retire_object("Line").json()

    assert (record["name"], record["status"]) == ("Line", "retired")


@pytest.mark.parametrize(
    ("children", "expected_names"),
    [("retire", {"Line", "Press", "Pump"}), ("move_up", {"Line"}), ("keep", {"Line"})],
)
def test_descendants_retire_only_on_request(retire_object, children, expected_names):
    retire_object("Line", children=children)

    retired_objects = MaintenanceObject.objects.filter(status="retired")
    assert {record.name for record in retired_objects} == expected_names


@pytest.mark.parametrize(
    ("name", "expected_parents"),
    [
        ("Line", {"Site": None, "Line": "Site", "Press": "Site", "Pump": "Press"}),
        ("Site", {"Site": None, "Line": None, "Press": "Line", "Pump": "Press"}),
    ],
)
def test_direct_children_move_to_the_parent(retire_object, name, expected_parents):
    retire_object(name, children="move_up")

    assert dict(MaintenanceObject.objects.values_list("name", "parent__name")) == expected_parents


def test_moved_child_loses_its_tile_position(retire_object):
    retire_object("Line", children="move_up")

    assert MaintenanceObject.objects.values_list("nav_x", "nav_y").get(name="Press") == (None, None)


def test_move_is_logged(retire_object):
    retire_object("Line", children="move_up")

    assert get_logged_changes() == [("Line", "Active", "Retired"), ("Press", "Line", "Site")]


def test_each_status_change_is_logged_with_its_old_value(retire_object):
    MaintenanceObject.objects.filter(name="Press").update(status="retired")
    MaintenanceObject.objects.filter(name="Pump").update(status="out_of_service")

    retire_object("Line", children="retire")

    assert get_logged_changes() == [
        ("Line", "Active", "Retired"),
        ("Pump", "Out of service", "Retired"),
    ]


@pytest.mark.parametrize(
    ("children", "orders", "expected_names"),
    [
        ("retire", "cancel", {"Line", "Press", "Pump"}),
        ("move_up", "cancel", {"Line"}),
        ("keep", "cancel", {"Line"}),
        ("retire", "keep", set()),
    ],
)
def test_only_orders_of_retired_objects_are_cancelled(
    organisation, objects_by_name, retire_object, children, orders, expected_names
):
    for record in objects_by_name.values():
        OrderFactory(organisation=organisation, object=record)

    retire_object("Line", children=children, orders=orders)

    cancelled_orders = WorkOrder.objects.filter(status="cancelled")
    assert {order.object.name for order in cancelled_orders} == expected_names


def test_cancellation_names_reason_and_user(organisation, planner, objects_by_name, retire_object):
    order = OrderFactory(organisation=organisation, object=objects_by_name["Line"])

    retire_object("Line", orders="cancel")

    order.refresh_from_db()
    assert (order.cancel_note, order.cancelled_by) == ("Line was retired.", planner)


def test_queued_start_conflicts_with_the_cancellation(
    organisation, technician, objects_by_name, retire_object
):
    order = OrderFactory(organisation=organisation, object=objects_by_name["Line"])
    retire_object("Line", orders="cancel")

    result = Device(technician).push_operation("order.start", order.id, baseVersion=order.version)

    assert (result["status"], result["conflict"]) == ("applied", True)


def test_done_order_does_not_block_retirement(organisation, objects_by_name, retire_object):
    OrderFactory(organisation=organisation, object=objects_by_name["Line"], status="done")

    response = retire_object("Line", orders="cancel")

    assert (response.status_code, WorkOrder.objects.get().status) == (200, "done")


def test_retirement_reaches_other_phones(technician_client, retire_object):
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    retire_object("Line", children="retire")

    records = technician_client.get("/sync/changes", {"cursor": cursor}).json()["records"]
    assert (len(records["objects"]), len(records["changes"])) == (3, 3)


def test_unknown_choices_are_refused(retire_object):
    response = retire_object("Line", children="delete", orders=None)

    assert list(response.json()["fields"]) == ["children", "orders"]


def test_query_count_is_independent_of_order_count(
    organisation, objects_by_name, retire_object, django_assert_max_num_queries
):
    OrderFactory.create_batch(30, organisation=organisation, object=objects_by_name["Line"])

    with django_assert_max_num_queries(15):
        retire_object("Line", orders="cancel")

    assert WorkOrder.objects.filter(status="cancelled").count() == 30
