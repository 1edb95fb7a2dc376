"""Whatever the catalogue offers can be run."""

import pytest

from tests.factories import CodeFactory
from wrenchline.reports.catalogue.sources import SOURCES

for_each_source = pytest.mark.parametrize("source", SOURCES.values(), ids=list(SOURCES))


@pytest.fixture
def machine(create_object, create_order, create_event, create_resource):
    """The object of one record of each source."""
    machine = create_object()
    create_event(object=machine)
    create_resource(work_order=create_order(object=machine))
    return machine


@pytest.fixture
def catalogue(planner_client):
    return planner_client.get("/reports/catalogue").json()


def find_entry(entries, key):
    return next(entry for entry in entries if entry["key"] == key)


def test_catalogue_lists_the_four_sources(catalogue):
    assert [source["key"] for source in catalogue["sources"]] == [
        "objects",
        "orders",
        "events",
        "resources",
    ]


def test_column_is_labelled_and_typed(catalogue):
    columns = find_entry(catalogue["sources"], "orders")["columns"]

    assert find_entry(columns, "completedOnTime") == {
        "key": "completedOnTime",
        "label": "Completed on time",
        "type": "boolean",
        "choices": [],
        "isSortable": True,
        "aggregate": {"label": "Completed on time", "type": "percent"},
    }


def test_filter_names_its_input_and_choices(catalogue):
    filters = find_entry(catalogue["sources"], "orders")["filters"]

    assert find_entry(filters, "kind") == {
        "key": "kind",
        "label": "Kind",
        "input": "choices",
        "choices": [
            {"value": "inspection", "label": "Inspection"},
            {"value": "maintenance", "label": "Maintenance"},
        ],
        "codeList": None,
    }


def test_catalogue_states_the_export_limits(catalogue):
    assert catalogue["limits"] == {
        "xlsxRowCount": 200_000,
        "pdfRowCount": 2_000,
        "pdfColumnCount": 12,
    }


@for_each_source
@pytest.mark.parametrize("entry_list", ["columns", "filters", "groupings"])
@pytest.mark.parametrize("attribute", ["key", "label"])
def test_entries_are_unique(source, entry_list, attribute):
    values = [getattr(entry, attribute) for entry in getattr(source, entry_list)]

    assert sorted(values) == sorted(set(values))


@for_each_source
def test_default_columns_can_be_listed(machine, run_report, source):
    result = run_report(source.key, source.default_columns)

    assert list(result["rows"][0]) == source.default_columns


@for_each_source
def test_every_column_can_be_exported(machine, export_report, source):
    response = export_report("xlsx", source.key, [column.key for column in source.columns])

    assert response.status_code == 200


@for_each_source
def test_every_sortable_column_can_be_sorted(machine, list_rows, source):
    keys = [column.key for column in source.columns if column.is_sortable]

    assert {len(list_rows(source.key, [key], sort={"column": key})) for key in keys} == {1}


@for_each_source
def test_every_grouping_can_aggregate_every_column(machine, run_report, source):
    keys = [column.key for column in source.columns]

    results = [run_report(source.key, keys, groupBy=grouping.key) for grouping in source.groupings]

    assert {(result["rowCount"], result["totals"]["count"]) for result in results} == {(1, 1)}


@for_each_source
def test_every_date_field_can_be_grouped(machine, list_rows, source):
    ranges = [{"field": column.key, "relative": "this_year"} for column in source.date_fields]

    results = [
        list_rows(source.key, groupBy="month", dateRange=date_range) for date_range in ranges
    ]

    assert set(map(len, results)) == {12}


@for_each_source
def test_all_filters_can_be_combined(organisation, planner, machine, run_report, source):
    def build_value(report_filter):
        if report_filter.code_list:
            return [CodeFactory(organisation=organisation, list=report_filter.code_list).id]
        return {
            "choices": list(dict(report_filter.choices)),
            "text": "valve",
            "location": machine.id,
            "objects": [machine.id],
            "users": [planner.id],
        }.get(report_filter.input, True)

    values = {report_filter.key: build_value(report_filter) for report_filter in source.filters}

    result = run_report(source.key, source.default_columns, filter=values)

    assert (result["rows"], list(result["filterLabels"])) == ([], list(values))
