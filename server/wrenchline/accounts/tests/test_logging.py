import logging

from rest_framework.test import APIClient

from tests.factories import PASSWORD
from wrenchline.accounts.services import passwords
from wrenchline.accounts.tests.codes import NEW_PASSWORD, confirm_code, request_reset_code
from wrenchline.accounts.tests.sessions import get_profile, refresh_session, sign_in


def test_account_requests_log_no_secret(technician, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="django")

    session = sign_in(technician.email).json()
    code = request_reset_code(technician)
    confirm_code(technician.email, code)
    get_profile(session["access"])
    refresh_session(session["refresh"])

    assert "Unauthorized: /auth/refresh" in caplog.text
    secrets = [PASSWORD, NEW_PASSWORD, code, session["access"], session["refresh"]]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_server_error_during_sign_in_logs_no_password(technician, caplog, monkeypatch):
    monkeypatch.setattr(passwords, "authenticate", None)
    client = APIClient(raise_request_exception=False)

    client.post("/auth/login", {"email": technician.email, "password": PASSWORD})

    assert "Traceback" in caplog.text
    assert PASSWORD not in caplog.text
