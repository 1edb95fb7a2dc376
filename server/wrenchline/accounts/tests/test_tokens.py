import pytest
import time_machine

from wrenchline.accounts.tests.sessions import get_profile, refresh_session, sign_in


@pytest.fixture
def clock():
    with time_machine.travel("2027-03-01T08:00Z", tick=False) as traveller:
        yield traveller


@pytest.fixture
def session(technician, clock):
    return sign_in(technician.email).json()


@pytest.mark.parametrize(
    ("instant", "expected_status"), [("2027-03-01T08:29Z", 200), ("2027-03-01T08:31Z", 401)]
)
def test_access_token_lasts_30_minutes(session, clock, instant, expected_status):
    clock.move_to(instant)

    assert get_profile(session["access"]).status_code == expected_status


@pytest.mark.parametrize(
    ("instant", "expected_status"), [("2027-03-31T07:59Z", 200), ("2027-03-31T08:01Z", 401)]
)
def test_refresh_token_lasts_30_days(session, clock, instant, expected_status):
    clock.move_to(instant)

    assert refresh_session(session["refresh"]).status_code == expected_status


def test_refresh_token_is_renewed_on_use(session, clock):
    clock.move_to("2027-03-30T08:00Z")
    renewed_token = refresh_session(session["refresh"]).json()["refresh"]
    clock.move_to("2027-04-28T08:00Z")

    assert refresh_session(renewed_token).status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(session):
    refresh_session(session["refresh"])

    assert refresh_session(session["refresh"]).status_code == 200


def test_refresh_token_of_a_deleted_user_is_refused(technician, session):
    technician.delete()

    assert refresh_session(session["refresh"]).status_code == 401


def test_access_token_is_not_a_refresh_token(session):
    assert refresh_session(session["access"]).status_code == 401


def test_refresh_token_is_not_an_access_token(session):
    assert get_profile(session["refresh"]).status_code == 401


@pytest.mark.parametrize("access_token", ["", "garbage", "two words", "a.b.c", "ü"])
def test_malformed_access_token_ends_the_session(access_token):
    response = get_profile(access_token)

    assert (response.status_code, response.json()["code"]) == (401, "session_ended")
