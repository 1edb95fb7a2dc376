import pytest

from tests.factories import ObjectFactory
from tests.pdfs import extract_page_texts, extract_text, get_page_size
from wrenchline.objects.models import MaintenanceObject
from wrenchline.reports.catalogue.sources import SOURCES


def create_objects(organisation, object_count, **values):
    records = ObjectFactory.build_batch(object_count, organisation=organisation, **values)
    MaintenanceObject.objects.bulk_create(records)


def test_heading_states_title_range_and_filters(export_report):
    settings = {"filter": {"status": ["done"]}, "dateRange": {"relative": "last_30_days"}}

    response = export_report("pdf", "orders", ["number"], name="March work", **settings)

    assert (
        "March work Orders · Due date: Last 30 days (1 Mar 2027 – 30 Mar 2027) · Status: Done"
    ) in extract_text(response.content)


def test_report_without_rows_says_so(export_report):
    response = export_report("pdf", "orders", ["number"])

    assert "Nothing matches" in extract_text(response.content)


def test_every_page_has_the_table_header_and_its_number(organisation, export_report):
    create_objects(organisation, 60)

    pages = extract_page_texts(export_report("pdf", "objects", ["code", "name"]).content)

    assert [("Code Name" in text, text[text.index("Page ") :]) for text in pages] == [
        (True, "Page 1 of 2"),
        (True, "Page 2 of 2"),
    ]


def test_list_starts_with_its_totals(create_resource, export_report):
    create_resource(minutes=30)
    create_resource(minutes=60)

    response = export_report("pdf", "resources", ["minutes"])

    assert "Entries 2 Staff time 1 h 30" in extract_text(response.content)


def test_grouped_table_ends_with_its_totals(create_resource, export_report):
    create_resource(minutes=30)
    create_resource(minutes=60)

    response = export_report("pdf", "resources", ["minutes"], groupBy="person")

    assert "Total 2 1 h 30" in extract_text(response.content)


@pytest.mark.parametrize(("chart", "expected"), [("none", False), ("bar", True), ("line", True)])
def test_chart_is_drawn_if_chosen(organisation, export_report, chart, expected):
    create_objects(organisation, 66)

    response = export_report("pdf", "objects", groupBy="type", chart=chart)

    assert ("0 20 40 60 80" in extract_text(response.content)) == expected


@pytest.mark.parametrize(
    ("columns", "expected"),
    [(["code", "name"], (210, 297)), (["name", "manufacturer", "notes"], (297, 210))],
)
def test_page_is_landscape_when_the_table_is_wide(create_object, export_report, columns, expected):
    create_object(name="n" * 40, manufacturer="m" * 40, notes="x" * 40)

    assert get_page_size(export_report("pdf", "objects", columns).content) == expected


@pytest.mark.usefixtures("use_auckland_time")
def test_values_are_shown_as_labels_and_local_times(create_event, export_report):
    create_event(type="audit_action", occurred_at="2027-01-10T11:30Z")

    response = export_report("pdf", "events", ["occurredAt", "type"])

    assert "11 Jan 2027, 00:30 Audit action" in extract_text(response.content)


@pytest.mark.parametrize("text", ["<b>x</b>", "Насос 冷却泵"])
def test_user_text_stays_text_in_filter_chart_and_table(create_order, export_report, text):
    create_order(title=text)

    response = export_report("pdf", "orders", groupBy="title", chart="bar", filter={"search": text})

    assert extract_text(response.content).count(text) == 3


def test_cell_taller_than_a_page_is_not_truncated(create_object, export_report):
    create_object(notes="valve\n" * 200)

    response = export_report("pdf", "objects", ["code", "notes"])

    assert extract_text(response.content).count("valve") == 200


def test_more_than_2000_rows_are_refused_with_advice(organisation, export_report):
    create_objects(organisation, 2001)

    response = export_report("pdf", "objects", ["code"])

    assert response.status_code == 422
    assert response.json()["message"] == (
        "This report has 2,001 rows, and a PDF holds 2,000."
        " Choose a shorter date range, add a filter, group it or export it to Excel."
    )


def test_more_than_12_columns_are_refused(export_report):
    columns = [column.key for column in SOURCES["orders"].columns[:13]]

    assert export_report("pdf", "orders", columns).json()["code"] == "too_many_columns"


def test_more_than_600000_characters_are_refused(organisation, export_report):
    create_objects(organisation, 151, notes="x" * 4000)

    assert export_report("pdf", "objects", ["notes"]).json()["code"] == "too_much_text"
