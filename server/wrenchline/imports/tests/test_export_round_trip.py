import pytest

from tests.factories import UserFactory
from wrenchline.imports.tests.helpers import ImportClient, get_counts
from wrenchline.objects.models import MaintenanceObject
from wrenchline.reports.catalogue.objects import OBJECTS

COLUMN_SETS = {
    "default": OBJECTS.default_columns,
    "all": [column.key for column in OBJECTS.columns],
    "parent name": ["code", "name", "parentName"],
    "location": ["code", "name", "locationPath"],
    "location and parent name": ["code", "locationPath", "parentName"],
}


def export_objects(client, columns=OBJECTS.default_columns):
    definition = {"source": "objects", "columns": columns}
    return client.post("/reports/export?format=xlsx", definition).content


@pytest.fixture
def register(create_object):
    site = create_object(code="0001", name="Nordmühle", type="site")
    create_object(code="B1", name="Hall", type="building", parent=site)
    hall = create_object(code="B2", name="Hall", type="building", parent=site)
    create_object(code="1E5", type="measuring_instrument", status="out_of_service", parent=hall)


@pytest.mark.parametrize("columns", COLUMN_SETS.values(), ids=COLUMN_SETS)
def test_export_imports_again_with_no_change(object_client, register, columns):
    result = object_client.commit_file(export_objects(object_client, columns))

    assert get_counts(result) == {"unchanged": 4}


@pytest.mark.parametrize(
    "text",
    ["=A1+B2", "00042", "Насос 冷却泵", "a\r\nb", "a\tb", "a\xa0b", "u\u0308", "a_x000D_b", "#N/A"],
    ids=ascii,
)
def test_unusual_text_imports_again_with_no_change(object_client, create_object, text):
    create_object(code=f"M{text}", name=text, manufacturer=text, serial_no=text, notes=text)

    assert get_counts(object_client.commit_file(export_objects(object_client))) == {"unchanged": 1}


def test_export_rebuilds_the_tree_in_another_organisation(object_client, register):
    other_planner = UserFactory(role="planner")

    ImportClient(other_planner, "objects").commit_file(export_objects(object_client))

    records = MaintenanceObject.objects.filter(organisation=other_planner.organisation)
    assert set(records.values_list("code", "type", "status", "parent__code")) == {
        ("0001", "site", "active", None),
        ("B1", "building", "active", "0001"),
        ("B2", "building", "active", "0001"),
        ("1E5", "measuring_instrument", "out_of_service", "B2"),
    }
