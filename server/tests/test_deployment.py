import pytest

from config import celery_app
from tests.processes import run_management_command

STRONG_SECRET_KEY = "$tarts-like-a-variable-" + "0123456789" * 4


def test_deployment_checks_pass():
    process = run_management_command(
        "check", "--deploy", "--fail-level=WARNING", SECRET_KEY=STRONG_SECRET_KEY, DEBUG=None
    )

    assert (process.returncode, process.stderr) == (0, "")


@pytest.mark.parametrize("value", [None, ""])
@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS"])
def test_missing_variable_stops_start_up(name, value):
    process = run_management_command("check", **{name: value})

    assert process.returncode == 1
    assert f"Set the {name} environment variable to" in process.stderr.splitlines()[-1]


def test_plain_http_is_not_redirected(client, db):
    assert client.get("/health").status_code == 200


def test_https_response_has_hsts_header(client, db):
    response = client.get("/health", secure=True)

    assert response["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains; preload"


def test_every_scheduled_task_exists(settings):
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names - celery_app.tasks.keys() == set()
