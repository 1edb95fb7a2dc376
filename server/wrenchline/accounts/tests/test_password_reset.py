from functools import partial

import pytest
import time_machine

from tests.clients import run_concurrently
from tests.factories import UserFactory
from wrenchline.accounts.tasks import send_pending_codes
from wrenchline.accounts.tests.codes import (
    NEW_PASSWORD,
    confirm_code,
    request_reset,
    request_reset_code,
)
from wrenchline.accounts.tests.sessions import get_profile, refresh_session, sign_in

pytestmark = pytest.mark.django_db

CODE_ERROR = {"code": ["This code is incorrect or has expired."]}


def test_confirmation_returns_a_working_session(technician):
    session = confirm_code(technician.email, request_reset_code(technician)).json()

    assert get_profile(session["access"]).json()["displayName"] == "Alex Reed"


def test_new_password_replaces_the_old_one(technician):
    confirm_code(technician.email, request_reset_code(technician))

    assert sign_in(technician.email, NEW_PASSWORD).status_code == 200
    assert sign_in(technician.email).status_code == 401


def test_reset_ends_earlier_sessions(technician):
    session = sign_in(technician.email).json()

    confirm_code(technician.email, request_reset_code(technician))

    assert refresh_session(session["refresh"]).status_code == 401


def test_admin_without_organisation_can_reset():
    admin = UserFactory(organisation=None, role="admin")

    assert confirm_code(admin.email, request_reset_code(admin)).status_code == 200


@pytest.mark.parametrize("email", ["alex@example.com", "nobody@example.com"])
def test_requests_for_known_and_unknown_addresses_are_answered_alike(email):
    UserFactory(email="alex@example.com")

    statuses = [request_reset(email).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]


def test_deactivated_user_receives_no_code(mailoutbox):
    request_reset(UserFactory(active=False).email)

    send_pending_codes()

    assert mailoutbox == []


@pytest.mark.parametrize("separator", [" ", "\u00a0", "-"])
def test_code_is_accepted_in_lower_case_and_with_separators(technician, separator):
    code = request_reset_code(technician).lower()

    assert confirm_code(technician.email, f" {code[:4]}{separator}{code[4:]} ").status_code == 200


@pytest.mark.parametrize(
    ("instant", "expected_status"), [("2027-03-01T08:59Z", 200), ("2027-03-01T09:01Z", 422)]
)
def test_code_lasts_one_hour(technician, instant, expected_status):
    with time_machine.travel("2027-03-01T08:00Z"):
        code = request_reset_code(technician)

    with time_machine.travel(instant):
        assert confirm_code(technician.email, code).status_code == expected_status


def test_code_works_once(technician):
    code = request_reset_code(technician)
    confirm_code(technician.email, code)

    assert confirm_code(technician.email, code).json()["fields"] == CODE_ERROR


@pytest.mark.django_db(transaction=True)
def test_code_works_once_under_concurrent_confirmations(technician):
    code = request_reset_code(technician)

    responses = run_concurrently([partial(confirm_code, technician.email, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_one_mail(technician, mailoutbox):
    run_concurrently([partial(request_reset, technician.email)] * 4)

    send_pending_codes()

    assert len(mailoutbox) == 1


def test_new_request_revokes_the_earlier_code(technician):
    code = request_reset_code(technician)

    request_reset(technician.email)

    assert confirm_code(technician.email, code).json()["fields"] == CODE_ERROR


def test_code_does_not_work_for_another_account(technician, admin):
    assert confirm_code(admin.email, request_reset_code(technician)).json()["fields"] == CODE_ERROR


def test_weak_password_is_refused_with_the_reason(technician):
    response = confirm_code(technician.email, request_reset_code(technician), password="password")

    assert response.json()["fields"] == {"password": ["This password is too common."]}


def test_weak_password_does_not_use_up_the_code(technician):
    code = request_reset_code(technician)
    confirm_code(technician.email, code, password="password")

    assert confirm_code(technician.email, code).status_code == 200


@pytest.mark.parametrize("email", ["alex@example.com", "nobody@example.com"])
def test_failed_confirmations_throttle_known_and_unknown_addresses_alike(email):
    UserFactory(email="alex@example.com")

    statuses = [confirm_code(email, "WRONG").status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_new_code_does_not_clear_the_failure_count(technician):
    for _ in range(10):
        confirm_code(technician.email, "WRONG")

    assert confirm_code(technician.email, request_reset_code(technician)).status_code == 429


def test_reset_lifts_the_sign_in_throttle(technician):
    for _ in range(10):
        sign_in(technician.email, "wrong")

    confirm_code(technician.email, request_reset_code(technician))

    assert sign_in(technician.email, NEW_PASSWORD).status_code == 200
