"""A pull delivers the rows and fields that REST shows to the same user."""

import uuid
from functools import partial
from operator import itemgetter

import orjson
import pytest

from tests import factories
from tests.access import EVERY_ROLE
from wrenchline.core.encoding import JsonRenderer
from wrenchline.objects.serializers import ObjectChangeSerializer
from wrenchline.orders.steps import build_step_results
from wrenchline.resources.tests.factories import MeasurementFactory
from wrenchline.sync.tests.devices import Device

STEPS = [{"id": str(uuid.UUID(int=1)), "text": 'Насос 冷却泵 "A"', "measurement": None}]

# The values cover each column type whose JSON form differs between encoders.
FACTORIES_BY_TABLE = {
    "users": partial(factories.UserFactory, menu_config=[{"id": "reports", "hidden": True}]),
    "objects": partial(factories.ObjectFactory, nav_x=0.1, last_event_at="1900-01-01T00:00Z"),
    "changes": factories.ObjectChangeFactory,
    "codes": factories.CodeFactory,
    "recipients": factories.RecipientGroupFactory,
    "printers": factories.PrinterFactory,
    "selections": factories.SelectionFactory,
    "plans": partial(factories.PlanFactory, steps=STEPS),
    "orders": partial(factories.OrderFactory, step_results=build_step_results(STEPS, {})),
    "events": partial(factories.EventFactory, occurred_at="2027-03-01T09:00:00.120+05:30"),
    "resources": partial(MeasurementFactory, measured_value="0", lower_limit="-0.000001"),
    "attachments": factories.AttachmentFactory,
    "templates": factories.TemplateFactory,
}
REST_TABLES = [table_name for table_name in FACTORIES_BY_TABLE if table_name != "changes"]


def test_every_table_has_a_factory(device):
    assert device.pull_page()["records"].keys() == FACTORIES_BY_TABLE.keys()


@pytest.mark.parametrize("role", EVERY_ROLE)
@pytest.mark.parametrize("table_name", REST_TABLES)
def test_pull_and_rest_give_the_same_json(organisation, table_name, role):
    user = factories.UserFactory(organisation=organisation, role=role)
    factories.SelectionFactory(organisation=organisation, user=user)
    FACTORIES_BY_TABLE[table_name](organisation=organisation)
    response = Device(user).get(f"/{table_name}")
    expected_rows = [] if response.status_code == 403 else response.json()["results"]

    pulled_rows = Device(user).pull_page()["records"][table_name]

    assert sorted(pulled_rows, key=itemgetter("id")) == sorted(expected_rows, key=itemgetter("id"))


def test_logged_change_is_pulled_as_its_serializer_renders_it(organisation, device):
    change = factories.ObjectChangeFactory(organisation=organisation)
    expected_row = orjson.loads(JsonRenderer().render(ObjectChangeSerializer(change).data))

    assert device.pull_page()["records"]["changes"] == [expected_row]


@pytest.mark.parametrize("table_name", FACTORIES_BY_TABLE)
def test_row_of_another_organisation_is_omitted(organisation, admin, table_name):
    FACTORIES_BY_TABLE[table_name](organisation=organisation)
    foreign_record = FACTORIES_BY_TABLE[table_name]()

    assert foreign_record.id not in Device(admin).pull_ids(table_name)


def test_user_receives_only_their_own_selections(organisation, technician, device):
    selection = factories.SelectionFactory(organisation=organisation, user=technician)
    factories.SelectionFactory(organisation=organisation)

    assert device.pull_ids("selections") == [selection.id]


@pytest.mark.parametrize(("role", "expected_count"), [("planner", 1), ("technician", 0)])
def test_report_template_reaches_only_planning_roles(organisation, role, expected_count):
    factories.TemplateFactory(organisation=organisation)
    device = Device(factories.UserFactory(organisation=organisation, role=role))

    assert len(device.pull_ids("templates")) == expected_count


def test_technician_receives_no_tombstone_of_a_template(organisation, planner_client, device):
    template = factories.TemplateFactory(organisation=organisation)
    device.pull_pages()
    planner_client.delete(f"/templates/{template.id}")

    assert device.pull_page()["tombstones"] == []


@pytest.mark.parametrize(
    ("role", "expected"), [("admin", "kim@example.com"), ("planner", None), ("technician", None)]
)
def test_only_an_administrator_receives_the_address_of_a_colleague(organisation, role, expected):
    colleague = factories.UserFactory(organisation=organisation, email="kim@example.com")
    device = Device(factories.UserFactory(organisation=organisation, role=role))

    rows = device.pull_page()["records"]["users"]

    assert [row["email"] for row in rows if row["id"] == str(colleague.id)] == [expected]
