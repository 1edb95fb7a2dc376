import pytest

from wrenchline.reports.catalogue.schema import Column, ValueType
from wrenchline.reports.chart_drawing import draw_chart
from wrenchline.reports.charts import Chart, ChartPoint, ChartTick, build_ticks
from wrenchline.reports.models import ChartKind


def build_time_series(values):
    return Chart(
        title="Orders",
        total_label="",
        is_time_series=True,
        points=[ChartPoint("1 Jan 2027", "1 Jan", value, str(value)) for value in values],
        omitted_count=0,
        ticks=[ChartTick(0, "0"), ChartTick(10, "10")],
    )


def test_ungrouped_report_has_no_chart(run_report):
    assert run_report("orders", ["number"], chart="bar")["chart"] is None


def test_periods_are_charted_in_date_order_whatever_the_page(create_order, run_report):
    create_order(due_date="2027-01-05")
    create_order(due_date="2027-02-05")
    sort = {"column": "month", "direction": "desc"}

    chart = run_report("orders", query="?limit=1", groupBy="month", sort=sort)["chart"]

    assert chart["points"] == [
        {"label": "Jan 2027", "shortLabel": "Jan", "value": 1, "valueLabel": "1"},
        {"label": "Feb 2027", "shortLabel": "Feb", "value": 1, "valueLabel": "1"},
    ]


def test_chart_counts_the_categories_that_it_omits(create_event, run_report):
    for _ in range(12):
        create_event()

    chart = run_report("events", groupBy="object")["chart"]

    assert (len(chart["points"]), chart["omittedCount"]) == (10, 2)


@pytest.mark.parametrize(
    ("unit", "expected"), [("l", ("Quantity", [5])), ("pcs", ("Entries", [2]))]
)
def test_quantities_are_charted_only_in_one_unit(create_part, run_report, unit, expected):
    create_part(quantity=2, unit="l")
    create_part(quantity=3, unit=unit)

    chart = run_report("resources", ["quantity"], groupBy="month", chartColumn="quantity")["chart"]

    assert (chart["title"], [point["value"] for point in chart["points"]]) == expected


@pytest.mark.parametrize(
    ("value_type", "max_value", "expected"),
    [
        (ValueType.INTEGER, 0, ["0", "1"]),
        (ValueType.INTEGER, 2, ["0", "1", "2"]),
        (ValueType.INTEGER, 66, ["0", "20", "40", "60", "80"]),
        (ValueType.DECIMAL, 0.3, ["0", "0.1", "0.2", "0.3"]),
        (ValueType.PERCENT, 0.5, ["0%", "20%", "40%", "60%", "80%", "100%"]),
        (ValueType.MINUTES, 30, ["0 min", "10 min", "20 min", "30 min"]),
        (ValueType.MINUTES, 700, ["0 min", "5 h", "10 h", "15 h"]),
    ],
)
def test_axis_has_round_values(value_type, max_value, expected):
    ticks = build_ticks(Column("value", "Value", "value", value_type), max_value)

    assert [tick.label for tick in ticks] == expected


def test_bar_height_is_proportional_to_its_value():
    drawing = draw_chart(build_time_series([0, 5, 10]), ChartKind.BAR, 500)

    assert [bar.height for bar in drawing.bars] == [0, 65, 130]


def test_line_is_interrupted_by_a_missing_value():
    drawing = draw_chart(build_time_series([1, 2, None, 3]), ChartKind.LINE, 500)

    assert (len(drawing.segments), len(drawing.markers)) == (1, 3)


def test_dense_chart_omits_labels_that_would_overlap():
    drawing = draw_chart(build_time_series([10] * 365), ChartKind.BAR, 500)

    assert [text.content for text in drawing.axis_labels].count("1 Jan 2027") == 9
    assert drawing.value_labels == []
