import uuid
from contextlib import closing

import pytest
from django.db import connection, connections, transaction
from rest_framework.exceptions import ValidationError

from wrenchline.core.errors import build_error_body
from wrenchline.objects.views import ObjectViewSet

MACHINE = {"code": "M1", "name": "Lathe", "type": "machine"}


def get_status_and_code(response):
    assert list(response.json()) == ["code", "message", "fields"]
    return response.status_code, response.json()["code"]


def post_bytes(client, body, content_type="application/json"):
    return client.generic("POST", "/objects", body, content_type=content_type)


def test_validation_error_has_a_message_for_each_field(planner_client):
    response = planner_client.post("/objects", {"code": "M1", "name": ""})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid",
        "message": "This field may not be blank.",
        "fields": {"name": ["This field may not be blank."], "type": ["This field is required."]},
    }


def test_nested_field_is_named_by_its_dotted_path():
    error = ValidationError({"steps": [{}, {"text": ["Too long."]}]})

    assert build_error_body(error)["fields"] == {"steps.1.text": ["Too long."]}


def test_error_of_the_whole_body_names_no_field():
    error = ValidationError({"non_field_errors": ["Not allowed."]})

    assert build_error_body(error) == {"code": "invalid", "message": "Not allowed.", "fields": {}}


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"name": "\\ud800"}', b'{"navX": NaN}', b"[" * 100_000],
    ids=["truncated", "not_utf8", "lone_surrogate", "nan", "deeply_nested"],
)
def test_malformed_json_is_refused(planner_client, body):
    assert get_status_and_code(post_bytes(planner_client, body)) == (422, "parse_error")


@pytest.mark.parametrize("body", [b"", b"null", b"[]", b"7", b'"text"'])
def test_body_that_is_not_an_object_is_refused(planner_client, body):
    assert get_status_and_code(post_bytes(planner_client, body)) == (422, "invalid")


@pytest.mark.parametrize("field_name", ["id", "type", "parentId"])
def test_deeply_nested_value_is_refused(planner_client, field_name):
    body = f'{{"{field_name}": {"[" * 1000}{"]" * 1000}}}'

    assert post_bytes(planner_client, body).status_code == 422


@pytest.mark.parametrize(
    ("extra_byte_count", "expected"), [(0, (422, "invalid")), (1, (413, "payload_too_large"))]
)
def test_body_has_at_most_5_mib(planner_client, extra_byte_count, expected):
    body = b"{}".ljust(5 * 1024 * 1024 + extra_byte_count)

    assert get_status_and_code(post_bytes(planner_client, body)) == expected


def test_other_media_type_is_refused(planner_client):
    response = post_bytes(planner_client, b"code=M1", "application/x-www-form-urlencoded")

    assert get_status_and_code(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    "path", ["/unknown", "/objects/", "/objects/not-a-uuid", f"/objects/{uuid.UUID(int=1)}"]
)
def test_unknown_path_is_not_found(planner_client, path):
    assert get_status_and_code(planner_client.get(path)) == (404, "not_found")


@pytest.mark.parametrize("method", ["PUT", "DELETE", "OPTIONS"])
@pytest.mark.parametrize("path", ["/objects", "/organisation", "/me", "/auth/login"])
def test_unsupported_method_is_not_allowed(admin_client, method, path):
    assert get_status_and_code(admin_client.generic(method, path)) == (405, "method_not_allowed")


@pytest.mark.parametrize("path", ["/objects", "/organisation"])
def test_head_is_allowed_wherever_get_is(technician_client, path):
    assert technician_client.head(path).status_code == 200


def test_missing_token_is_unauthorized(client):
    assert get_status_and_code(client.get("/objects")) == (401, "not_authenticated")


def test_unlisted_host_is_refused(client):
    response = client.get("/health", headers={"Host": "other.example.com"})

    assert get_status_and_code(response) == (400, "host_not_allowed")


def test_unexpected_exception_reveals_no_detail(planner_client, monkeypatch):
    monkeypatch.setattr(ObjectViewSet, "create_record", None)
    planner_client.raise_request_exception = False

    response = planner_client.post("/objects", MACHINE)

    assert get_status_and_code(response) == (500, "server_error")
    assert response.json()["message"] == "Something went wrong on the server."


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_is_service_unavailable(planner_client):
    with closing(connections.create_connection("default")) as other_connection:
        other_connection.cursor().execute("BEGIN; SELECT FROM core_organisationcounter FOR UPDATE")
        with transaction.atomic():
            connection.cursor().execute("SET LOCAL lock_timeout = '50ms'")

            response = planner_client.post("/objects", MACHINE)

    assert get_status_and_code(response) == (503, "service_unavailable")


def test_connections_have_a_lock_timeout(db):
    assert connection.cursor().execute("SHOW lock_timeout").fetchone() == ("10s",)
