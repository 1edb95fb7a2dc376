"""An objects export imports again."""

import pytest
from django.core.management import call_command

from tests.factories import UserFactory
from wrenchline.objects.models import MaintenanceObject
from wrenchline.reports.catalogue.objects import OBJECTS

FIELD_PATHS = [
    "code",
    "name",
    "type",
    "status",
    "parent__code",
    "manufacturer",
    "serial_no",
    "notes",
]


@pytest.fixture(
    params=[OBJECTS.default_columns, [column.key for column in OBJECTS.columns]],
    ids=["default columns", "all columns"],
)
def export_path(request, create_object, export_report, tmp_path):
    create_object(
        code="00042",
        name="=A1+B2",
        type="measuring_instrument",
        status="out_of_service",
        parent=create_object(code="S1", name="Nordmühle", type="site"),
        manufacturer="Насос",
        serial_no="8939010102358478435",
        notes="First line\nSecond line",
    )
    path = tmp_path / "objects.xlsx"
    path.write_bytes(export_report("xlsx", "objects", request.param).content)
    return path


def list_objects(organisation, field_paths):
    records = MaintenanceObject.objects.filter(organisation=organisation)
    return list(records.order_by("code").values_list(*field_paths))


def test_import_into_the_same_organisation_changes_nothing(organisation, planner, export_path):
    call_command("import_objects", export_path, "--user", planner.email)

    assert list_objects(organisation, ["code", "version"]) == [("00042", 0), ("S1", 0)]


def test_import_into_an_empty_organisation_gives_the_same_objects(organisation, export_path):
    other_planner = UserFactory(role="planner")

    call_command("import_objects", export_path, "--user", other_planner.email)

    expected = list_objects(organisation, FIELD_PATHS)
    assert list_objects(other_planner.organisation, FIELD_PATHS) == expected
