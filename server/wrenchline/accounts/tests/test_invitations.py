import uuid

import pytest
import time_machine

from tests.factories import UserFactory
from wrenchline.accounts.tests.codes import confirm_code, receive_code, request_reset

EMAIL = "jo@example.com"
INVITATION = {"email": EMAIL, "displayName": "Jo Keller", "role": "planner"}


def test_invited_user_is_pending(admin_client):
    response = admin_client.post("/users/invite", INVITATION)

    assert (response.status_code, response.json()["invitationPending"]) == (201, True)


def test_address_is_stored_in_lower_case(admin_client):
    user = admin_client.post("/users/invite", {**INVITATION, "email": "Jo@Example.com"}).json()

    assert user["email"] == "jo@example.com"


@pytest.mark.parametrize(("local_part", "expected_name"), [("jo", "jo"), ("j" * 200, "j" * 120)])
def test_display_name_defaults_to_the_local_part(admin_client, local_part, expected_name):
    body = {"email": f"{local_part}@example.com", "role": "planner"}

    assert admin_client.post("/users/invite", body).json()["displayName"] == expected_name


def test_code_signs_the_user_in_with_the_invited_role(admin_client):
    admin_client.post("/users/invite", INVITATION)

    user = confirm_code(EMAIL, receive_code()).json()["user"]

    assert (user["role"], user["invitationPending"]) == ("planner", False)


@pytest.mark.parametrize(("typed_name", "expected_name"), [("Jo K.", "Jo K."), ("", "Jo Keller")])
def test_user_may_change_the_name_when_accepting(admin_client, typed_name, expected_name):
    admin_client.post("/users/invite", INVITATION)

    session = confirm_code(EMAIL, receive_code(), displayName=typed_name).json()

    assert session["user"]["displayName"] == expected_name


def test_acceptance_reaches_other_phones(admin_client):
    admin_client.post("/users/invite", INVITATION)
    cursor = admin_client.get("/sync/changes").json()["cursor"]

    confirm_code(EMAIL, receive_code())

    [user] = admin_client.get("/sync/changes", {"cursor": cursor}).json()["records"]["users"]
    assert user["invitationPending"] is False


@pytest.mark.parametrize(
    ("instant", "expected_status"), [("2027-03-08T07:59Z", 200), ("2027-03-08T08:01Z", 422)]
)
def test_code_lasts_seven_days(admin_client, instant, expected_status):
    with time_machine.travel("2027-03-01T08:00Z"):
        admin_client.post("/users/invite", INVITATION)
        code = receive_code()

    with time_machine.travel(instant):
        assert confirm_code(EMAIL, code).status_code == expected_status


def test_repeated_invitation_keeps_the_code(admin_client):
    body = {**INVITATION, "id": uuid.uuid4()}
    admin_client.post("/users/invite", body)
    code = receive_code()

    response = admin_client.post("/users/invite", body)

    assert response.status_code == 200
    assert confirm_code(EMAIL, code).status_code == 200


def test_reset_request_sends_a_new_invitation(admin_client, mailoutbox):
    admin_client.post("/users/invite", INVITATION)
    receive_code()
    mailoutbox.clear()

    request_reset(EMAIL)

    assert confirm_code(EMAIL, receive_code()).status_code == 200
    assert "Your invite code" in mailoutbox[0].body


@pytest.mark.parametrize(
    ("state", "expected_message"),
    [
        ({}, "Jo already has this e-mail address."),
        ({"active": False}, "Jo is deactivated. Reactivate them instead."),
        ({"invitation_pending": True}, "Jo is already invited. Resend the invitation instead."),
    ],
)
def test_member_cannot_be_invited_again(organisation, admin_client, state, expected_message):
    UserFactory(organisation=organisation, email=EMAIL, display_name="Jo", **state)

    response = admin_client.post("/users/invite", {**INVITATION, "email": EMAIL.upper()})

    assert response.json()["fields"] == {"email": [expected_message]}


def test_address_of_another_organisation_is_refused_without_a_name(admin_client):
    UserFactory(email=EMAIL)

    response = admin_client.post("/users/invite", INVITATION)

    assert response.json()["fields"] == {"email": ["This e-mail address already has an account."]}


def test_resend_replaces_the_code(admin_client):
    user = admin_client.post("/users/invite", INVITATION).json()
    first_code = receive_code()

    admin_client.post(f"/users/{user['id']}/resend-invite")

    assert confirm_code(EMAIL, first_code).status_code == 422
    assert confirm_code(EMAIL, receive_code()).status_code == 200


def test_resends_are_throttled(admin_client):
    user = admin_client.post("/users/invite", INVITATION).json()

    responses = [admin_client.post(f"/users/{user['id']}/resend-invite") for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]


def test_accepted_invitation_cannot_be_resent(admin_client, technician):
    response = admin_client.post(f"/users/{technician.id}/resend-invite")

    assert (response.status_code, response.json()["code"]) == (422, "invitation_accepted")


def test_invitation_of_a_deactivated_user_cannot_be_resent(organisation, admin_client):
    user = UserFactory(organisation=organisation, invitation_pending=True, active=False)

    response = admin_client.post(f"/users/{user.id}/resend-invite")

    assert (response.status_code, response.json()["code"]) == (422, "user_deactivated")
