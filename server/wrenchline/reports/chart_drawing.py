"""Lays a chart out as the shapes of `reports/chart.svg`. One unit is about one point."""

import math
from dataclasses import dataclass, field
from typing import NamedTuple

from wrenchline.reports.charts import Chart
from wrenchline.reports.formatting import estimate_text_width
from wrenchline.reports.models import ChartKind

PLOT_HEIGHT = 130
PLOT_TOP = 14
AXIS_HEIGHT = 16
ROW_HEIGHT = 17
CATEGORY_LABEL_WIDTH = 170
VALUE_LABEL_WIDTH = 60
CHARACTER_WIDTH = 4.4
LABEL_GAP = 5
BASELINE_OFFSET = 2.5
BAR_FRACTION = 0.66
MAX_BAR_WIDTH = 40


class Text(NamedTuple):
    x: float
    y: float
    content: str
    anchor: str = "middle"


class Line(NamedTuple):
    x1: float
    y1: float
    x2: float
    y2: float


class Rectangle(NamedTuple):
    x: float
    y: float
    width: float
    height: float


@dataclass
class Drawing:
    width: float
    height: float
    grid_lines: list[Line] = field(default_factory=list)
    axis_labels: list[Text] = field(default_factory=list)
    bars: list[Rectangle] = field(default_factory=list)
    segments: list[Line] = field(default_factory=list)
    markers: list[tuple[float, float]] = field(default_factory=list)
    value_labels: list[Text] = field(default_factory=list)


def draw_chart(chart: Chart, kind: ChartKind, width: float) -> Drawing:
    if kind == ChartKind.BAR and not chart.is_time_series:
        return _draw_horizontal_chart(chart, width)
    return _draw_vertical_chart(chart, kind, width)


def _draw_horizontal_chart(chart: Chart, width: float) -> Drawing:
    """Draw one bar per row, which leaves room for the names of the categories."""
    bottom = ROW_HEIGHT * len(chart.points)
    drawing = Drawing(width, bottom + AXIS_HEIGHT)
    labels = [_truncate_label(point.label, CATEGORY_LABEL_WIDTH) for point in chart.points]
    left = max(map(_measure_label, labels)) + LABEL_GAP
    scale = (width - left - VALUE_LABEL_WIDTH) / chart.ticks[-1].value
    for tick in chart.ticks:
        x = left + tick.value * scale
        drawing.grid_lines.append(Line(x, 0, x, bottom))
        drawing.axis_labels.append(Text(x, drawing.height - LABEL_GAP, tick.label))
    bar_height = ROW_HEIGHT * BAR_FRACTION
    for index, (point, label) in enumerate(zip(chart.points, labels, strict=True)):
        y = (index + 0.5) * ROW_HEIGHT
        baseline = y + BASELINE_OFFSET
        length = (point.value or 0) * scale
        drawing.bars.append(Rectangle(left, y - bar_height / 2, length, bar_height))
        drawing.axis_labels.append(Text(left - LABEL_GAP, baseline, label, "end"))
        drawing.value_labels.append(
            Text(left + length + LABEL_GAP, baseline, point.value_label, "start")
        )
    return drawing


def _draw_vertical_chart(chart: Chart, kind: ChartKind, width: float) -> Drawing:
    bottom = PLOT_TOP + PLOT_HEIGHT
    drawing = Drawing(width, bottom + AXIS_HEIGHT)
    left = max(_measure_label(tick.label) for tick in chart.ticks) + LABEL_GAP
    scale = PLOT_HEIGHT / chart.ticks[-1].value
    for tick in chart.ticks:
        y = bottom - tick.value * scale
        drawing.grid_lines.append(Line(left, y, width, y))
        drawing.axis_labels.append(Text(left - LABEL_GAP, y + BASELINE_OFFSET, tick.label, "end"))

    band_width = (width - left) / len(chart.points)
    drawing.axis_labels += _list_point_labels(chart, left, band_width)
    bar_width = min(band_width * BAR_FRACTION, MAX_BAR_WIDTH)
    has_value_labels = all(
        _measure_label(point.value_label) <= band_width for point in chart.points
    )
    previous_position = None
    for index, point in enumerate(chart.points):
        if point.value is None:
            previous_position = None
            continue
        x, y = left + (index + 0.5) * band_width, bottom - point.value * scale
        if has_value_labels:
            drawing.value_labels.append(Text(x, y - LABEL_GAP, point.value_label))
        if kind == ChartKind.BAR:
            drawing.bars.append(Rectangle(x - bar_width / 2, y, bar_width, bottom - y))
            continue
        if previous_position:
            drawing.segments.append(Line(*previous_position, x, y))
        if has_value_labels or not previous_position:
            drawing.markers.append((x, y))
        previous_position = (x, y)
    return drawing


def _list_point_labels(chart: Chart, left: float, band_width: float) -> list[Text]:
    """Label every category, truncated to its band, or as many periods as fit."""
    if chart.is_time_series:
        labels = [point.label for point in chart.points]
        if max(_measure_label(point.short_label) for point in chart.points) <= band_width:
            labels = [point.short_label for point in chart.points]
        interval = math.ceil(max(map(_measure_label, labels)) / band_width)
    else:
        labels = [_truncate_label(point.short_label, band_width) for point in chart.points]
        interval = 1
    return [
        Text(
            left + (index + 0.5) * band_width,
            PLOT_TOP + PLOT_HEIGHT + AXIS_HEIGHT - LABEL_GAP,
            labels[index],
        )
        for index in range(interval // 2, len(labels) - interval // 2, interval)
    ]


def _measure_label(text: str) -> float:
    return estimate_text_width(text) * CHARACTER_WIDTH + LABEL_GAP


def _truncate_label(text: str, max_width: float) -> str:
    label = text
    while _measure_label(label) > max_width:
        label = f"{label[:-2]}…"
    return label
