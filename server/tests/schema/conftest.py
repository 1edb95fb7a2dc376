import pytest
from django.core import signals
from django.db import close_old_connections, connection, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.schema.records import create_records, insert_record_ids
from wrenchline.accounts.tokens import issue_tokens


def check_no_operation_failed(context, response, case):
    """`POST /sync` reports an unexpected exception as an operation's status, not as a 500."""
    if case.path == "/sync" and response.status_code == 200:
        assert "failed" not in [result["status"] for result in response.json()["results"]]


CHECKS = [
    not_a_server_error,
    check_no_operation_failed,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(autouse=True)
def keep_connection_open():
    """The WSGI handler would close the connection that holds the test's transaction."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.fixture
def check_case(admin, settings, tmp_path):
    """Send a case as `admin`, roll back its changes, and return the checked response."""
    settings.ALLOWED_HOSTS = ["localhost"]
    settings.MEDIA_ROOT = tmp_path
    records = create_records(admin)
    headers = {"Authorization": f"Bearer {issue_tokens(admin)['access']}"}

    def check_case(case):
        insert_record_ids(case, records)
        with transaction.atomic():
            response = case.call_and_validate(headers=headers, checks=CHECKS)
            # A commit would check the deferred constraints.
            connection.check_constraints()
            transaction.set_rollback(True)
        return response

    return check_case
