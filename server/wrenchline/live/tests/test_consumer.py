import json
from contextlib import suppress
from datetime import date, timedelta

import pytest
import time_machine
from rest_framework_simplejwt.tokens import AccessToken
from websockets import ConnectionClosed, InvalidStatus

from tests.factories import PASSWORD, PlanFactory, UserFactory
from tests.processes import run_management_command
from wrenchline.accounts.tests.codes import NEW_PASSWORD, confirm_code, request_reset_code
from wrenchline.accounts.tokens import issue_tokens
from wrenchline.live import consumers

RECEIVE_TIMEOUT_SECONDS = 30
MACHINE = {"code": "M1", "name": "Lathe", "type": "machine"}


def receive_message(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        receive_message(websocket)
    return websocket.close_code


def test_write_notifies_every_socket(open_ready_socket, planner_client, technician, admin):
    websockets = [open_ready_socket(technician), open_ready_socket(admin)]

    planner_client.post("/objects", MACHINE)

    assert list(map(receive_message, websockets)) == [{"type": "changed"}, {"type": "changed"}]


def test_write_of_another_process_notifies(open_ready_socket, technician):
    PlanFactory(organisation=technician.organisation, start_date=date(2020, 1, 1))
    websocket = open_ready_socket(technician)
    script = "from wrenchline.generation.tasks import generate_all_orders; generate_all_orders()"

    run_management_command("shell", "--command", script).check_returncode()

    assert receive_message(websocket) == {"type": "changed"}


def test_another_organisation_is_not_notified(open_ready_socket, planner_client, technician):
    own_socket, foreign_socket = open_ready_socket(technician), open_ready_socket(UserFactory())

    planner_client.post("/objects", MACHINE)

    assert receive_message(own_socket) == {"type": "changed"}
    with pytest.raises(TimeoutError):
        foreign_socket.recv(timeout=0.2)


def test_messages_after_the_first_are_ignored(open_ready_socket, planner_client, technician):
    websocket = open_ready_socket(technician)
    websocket.send("ping")

    planner_client.post("/objects", MACHINE)

    assert receive_message(websocket) == {"type": "changed"}


@pytest.mark.parametrize(
    "message",
    ['{"access": "a.b.c"}', '{"access": ""}', '{"access": null}', "{}", "[]", "{", b"\xff"],
)
def test_bad_first_message_closes_the_socket(open_socket, message):
    websocket = open_socket()

    websocket.send(message)

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("user_fields", "token_kind", "expected_code"),
    [
        ({}, "refresh", 4401),
        ({"active": False}, "access", 4401),
        ({"organisation": None, "role": "admin"}, "access", 4403),
    ],
)
def test_unusable_token_closes_the_socket(open_socket, user_fields, token_kind, expected_code):
    token = issue_tokens(UserFactory(**user_fields))[token_kind]
    websocket = open_socket()

    websocket.send(json.dumps({"access": token}))

    assert receive_close_code(websocket) == expected_code


def test_socket_without_a_token_closes(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    assert receive_close_code(open_socket()) == 4401


def test_socket_closes_at_token_expiry(open_ready_socket, technician, monkeypatch):
    monkeypatch.setattr(AccessToken, "lifetime", timedelta(seconds=1))
    # The stopped clock keeps the token valid for as long as authentication takes.
    with time_machine.travel("2027-03-01T08:00Z", tick=False):
        websocket = open_ready_socket(technician)

    assert receive_close_code(websocket) == 4401


def test_deactivation_closes_only_that_users_socket(
    open_ready_socket, admin_client, technician, planner
):
    technician_socket, planner_socket = open_ready_socket(technician), open_ready_socket(planner)

    admin_client.post(f"/users/{technician.id}/deactivate")

    assert receive_close_code(technician_socket) == 4401
    assert receive_message(planner_socket) == {"type": "changed"}


def test_password_change_closes_the_socket(open_ready_socket, technician, technician_client):
    websocket = open_ready_socket(technician)
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    technician_client.post("/me/password", body)

    assert receive_close_code(websocket) == 4401


def test_password_reset_closes_the_socket(open_ready_socket, technician):
    websocket = open_ready_socket(technician)

    confirm_code(technician.email, request_reset_code(technician))

    assert receive_close_code(websocket) == 4401


def test_redis_outage_asks_the_client_to_retry(redis_outage, open_socket, technician):
    websocket = open_socket()

    # If Redis refuses the connection, the socket can close before the token is sent.
    with suppress(ConnectionClosed):
        websocket.send(json.dumps({"access": issue_tokens(technician)["access"]}))

    assert receive_close_code(websocket) == 1013


def test_consumers_exit_after_immediate_disconnects(open_socket, server):
    for _ in range(50):
        open_socket().close()

    assert server.stop()


def test_unknown_path_is_refused(open_socket):
    with pytest.raises(InvalidStatus, match="HTTP 403"):
        open_socket("/unknown")
