from datetime import timedelta

import pytest
from django.db.models import F

from tests.access import ANONYMOUS
from tests.test_access import ALL_CASES
from wrenchline.core.models import RateCounter
from wrenchline.core.tasks import delete_expired_rate_counters
from wrenchline.core.throttling import RateLimit, RateLimitError

pytestmark = pytest.mark.django_db

LIMIT = RateLimit("test", max_count=1, window=timedelta(minutes=10))


def age_counters(minutes):
    """Counters use the database clock, which a test cannot move."""
    RateCounter.objects.update(expires_at=F("expires_at") - timedelta(minutes=minutes))


def exhaust_client_limit(client, method, path):
    client.generic(method, path)
    RateCounter.objects.update(attempt_count=600)


def test_refusal_names_the_remaining_time():
    LIMIT.count_attempt("alex")
    age_counters(minutes=9)

    with pytest.raises(RateLimitError, match=r"Try again in 1 minute\."):
        LIMIT.count_attempt("alex")


def test_attempt_after_the_window_opens_a_new_one():
    LIMIT.count_attempt("alex")
    age_counters(minutes=10)

    LIMIT.count_attempt("alex")

    with pytest.raises(RateLimitError, match="10 minutes"):
        LIMIT.count_attempt("alex")


def test_subject_is_not_stored():
    LIMIT.count_attempt("192.0.2.1")

    assert "192.0.2.1" not in RateCounter.objects.get().key


@pytest.mark.parametrize(("age_in_minutes", "expected_count"), [(9, 1), (11, 0)])
def test_only_expired_counters_are_deleted(age_in_minutes, expected_count):
    LIMIT.count_attempt("alex")
    age_counters(age_in_minutes)

    delete_expired_rate_counters()

    assert RateCounter.objects.count() == expected_count


@pytest.mark.parametrize("case", [case for case in ALL_CASES if case.roles is ANONYMOUS], ids=str)
def test_every_anonymous_endpoint_is_throttled(client, case):
    exhaust_client_limit(client, case.method, case.path)

    response = client.generic(case.method, case.path)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_throttled_response_has_retry_after_header(client):
    exhaust_client_limit(client, "POST", "/auth/refresh")

    assert client.post("/auth/refresh")["Retry-After"] == "60"


def test_throttled_client_does_not_block_another_ip_address(client):
    exhaust_client_limit(client, "GET", "/health")

    assert client.get("/health", REMOTE_ADDR="192.0.2.1").status_code == 200
