from functools import partial

import pytest

from tests.clients import run_concurrently
from tests.factories import UserFactory
from wrenchline.accounts.tests.sessions import get_profile, sign_in

pytestmark = pytest.mark.django_db

REFUSAL = {"code": "invalid_credentials", "message": "E-mail or password incorrect", "fields": {}}


def fail_sign_in(email, attempt_count):
    for _ in range(attempt_count):
        sign_in(email, "wrong")


def test_access_token_identifies_the_user(technician):
    session = sign_in(technician.email).json()

    assert get_profile(session["access"]).json()["displayName"] == "Alex Reed"


def test_address_is_accepted_in_any_case_and_with_padding():
    UserFactory(email="alex@example.com")

    assert sign_in(" Alex@Example.COM ").json()["user"]["email"] == "alex@example.com"


def test_wrong_password_is_refused(technician):
    response = sign_in(technician.email, "wrong")

    assert (response.status_code, response.json()) == (401, REFUSAL)


def test_unknown_address_is_refused_like_a_wrong_password():
    response = sign_in("nobody@example.com")

    assert (response.status_code, response.json()) == (401, REFUSAL)


def test_deactivated_user_is_refused_like_a_wrong_password():
    response = sign_in(UserFactory(active=False).email)

    assert (response.status_code, response.json()) == (401, REFUSAL)


@pytest.mark.parametrize("email", ["alex@example.com", "nobody@example.com"])
def test_ten_failures_throttle_known_and_unknown_addresses_alike(email):
    UserFactory(email="alex@example.com")
    fail_sign_in(email.upper(), attempt_count=10)

    response = sign_in(email)

    assert response.status_code == 429
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."


def test_throttled_account_does_not_block_a_colleague(technician, planner):
    fail_sign_in(technician.email, attempt_count=11)

    assert sign_in(planner.email).status_code == 200


def test_successful_sign_in_clears_the_failure_count(technician):
    fail_sign_in(technician.email, attempt_count=9)
    sign_in(technician.email)

    assert sign_in(technician.email).status_code == 200


def test_throttle_works_without_redis(technician, redis_outage):
    fail_sign_in(technician.email, attempt_count=10)

    assert sign_in(technician.email).status_code == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_do_not_exceed_the_limit(technician):
    responses = run_concurrently([partial(sign_in, technician.email, "wrong")] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4
