from dataclasses import replace
from datetime import date

import pytest
import time_machine
from django.core.management import call_command
from rest_framework.test import APIClient

from wrenchline.diagnostics import services
from wrenchline.diagnostics.models import ErrorReport
from wrenchline.diagnostics.tasks import delete_expired_reports

pytestmark = pytest.mark.django_db

FRAME = {"functionName": "saveStep", "fileName": "index.android.bundle", "line": 1, "column": 9120}
REPORT = {
    "errorClass": "TypeError",
    "frames": [FRAME],
    "screenName": "OrderDetail",
    "appVersion": "1.0.0",
    "osVersion": "android 34",
}
IDENTIFYING_VALUES = [
    "Order of Alex Reed not found",
    "alex@example.com",
    "alex@example.com.js",
    "https://plant.example.com/index.bundle",
    "plant.example.com",
    "/Users/alex/main.jsbundle",
    "10.20.30.40",
    "10.20.30.40.js",
    "2001:db8::1",
    "f47ac10b-58cc-4372-a567-0e02b2c3d479",
    "f47ac10b-58cc-4372-a567-0e02b2c3d479.js",
    "f47ac10b58cc4372a5670e02b2c3d479",
]


def send_report(ip_address="192.0.2.1", **fields):
    return APIClient().post("/diagnostics", {**REPORT, **fields}, REMOTE_ADDR=ip_address)


@time_machine.travel("2027-03-01T08:00Z")
def test_only_the_listed_fields_are_stored(technician_client):
    frames = [{**FRAME, "url": "https://plant.example.com"}]

    technician_client.post("/diagnostics", {**REPORT, "frames": frames, "message": "Alex Reed"})

    row = ErrorReport.objects.values().get()
    assert row == {
        "id": row["id"],
        "error_class": "TypeError",
        "frames": [FRAME],
        "screen_name": "OrderDetail",
        "app_version": "1.0.0",
        "os_version": "android 34",
        "received_date": date(2027, 3, 1),
    }


@pytest.mark.parametrize("value", IDENTIFYING_VALUES)
def test_identifying_value_is_refused_in_every_text_field(value):
    fields = dict.fromkeys(["errorClass", "screenName", "appVersion", "osVersion"], value)

    response = send_report(**fields, frames=[{**FRAME, "functionName": value, "fileName": value}])

    assert set(response.json()["fields"]) == {*fields, "frames.0.functionName", "frames.0.fileName"}


@pytest.mark.parametrize(
    "frame_fields",
    [
        {"functionName": "?anon_0_"},
        {"functionName": "Object.<anonymous>"},
        {"functionName": "saveFeedbackCode"},
        {"functionName": ""},
        {"fileName": "main.jsbundle"},
        {"fileName": "InternalBytecode.js"},
        {"fileName": "native", "line": None, "column": None},
    ],
)
def test_real_stack_frame_is_accepted(frame_fields):
    assert send_report(frames=[{**FRAME, **frame_fields}]).status_code == 204


@pytest.mark.parametrize("os_version", ["34", "17.4.1", "iOS 17.4"])
def test_real_os_version_is_accepted(os_version):
    assert send_report(osVersion=os_version).status_code == 204


@pytest.mark.parametrize(("frame_count", "expected_status"), [(0, 204), (50, 204), (51, 422)])
def test_report_has_at_most_50_frames(frame_count, expected_status):
    longest_frame = {**FRAME, "functionName": "x" * 100, "fileName": "x" * 97 + ".js"}

    assert send_report(frames=[longest_frame] * frame_count).status_code == expected_status


def test_body_above_16_kib_is_refused():
    assert send_report(padding="x" * 16 * 1024).status_code == 413


def test_client_may_send_60_reports():
    statuses = [send_report().status_code for _ in range(61)]

    assert statuses == [204] * 60 + [429]


def test_storage_limit_applies_across_clients(monkeypatch):
    monkeypatch.setattr(services, "STORAGE_LIMIT", replace(services.STORAGE_LIMIT, max_count=2))

    statuses = [send_report(f"192.0.2.{index}").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


@pytest.mark.parametrize(
    ("instant", "expected_count"), [("2027-04-01T08:00Z", 1), ("2027-04-02T08:00Z", 0)]
)
def test_report_is_kept_for_90_days(instant, expected_count):
    with time_machine.travel("2027-01-01T08:00Z"):
        send_report()

    with time_machine.travel(instant):
        delete_expired_reports()

    assert ErrorReport.objects.count() == expected_count


@time_machine.travel("2027-03-01T08:00Z")
def test_command_lists_the_most_frequent_error_first(capsys):
    send_report(errorClass="RangeError")
    send_report()
    send_report(screenName="Home", osVersion="ios 17.4")

    call_command("list_diagnostics", limit=1)

    assert capsys.readouterr().out.splitlines() == [
        "2 x TypeError, last on 2027-03-01",
        "  screens: Home, OrderDetail",
        "  app versions: 1.0.0",
        "  OS versions: android 34, ios 17.4",
        "    at saveStep (index.android.bundle:1:9120)",
    ]


def test_command_says_when_there_are_no_reports(capsys):
    call_command("list_diagnostics")

    assert capsys.readouterr().out == "No error reports.\n"
