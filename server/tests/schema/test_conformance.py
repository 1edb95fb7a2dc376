"""No request gets a 5xx status or a response outside the OpenAPI file.

SCHEMA_EXAMPLE_COUNT sets the number of random requests for each endpoint.
"""

import os

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.schema.document import OPERATIONS
from tests.schema.extreme_values import generate_extreme_variants
from tests.schema.typical_requests import build_typical_requests

GENERATION_SETTINGS = settings(
    max_examples=int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "3")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

# These endpoints need credentials, or a record in another state than the shared one.
EXPECTED_REFUSALS = {
    "DELETE /objects/{id}": 422,
    "POST /auth/login": 401,
    "POST /auth/refresh": 401,
    "POST /auth/reset-confirm": 422,
    "POST /organisation": 422,
    "POST /users/{id}/resend-invite": 422,
    "POST /users/{id}/revoke-invite": 422,
}

pytestmark = pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)


def test_extreme_value_in_an_accepted_request_gets_a_documented_response(check_case, operation):
    for request in build_typical_requests(operation):
        response = check_case(operation.Case(**request))
        refusal_status = response.status_code if response.status_code >= 400 else None
        assert refusal_status == EXPECTED_REFUSALS.get(operation.label), response.content
        assert b'"status":"rejected"' not in response.content

        for part_name in ["query", "body"]:
            for variant in generate_extreme_variants(request.get(part_name)):
                check_case(operation.Case(**request | {part_name: variant}))


def test_random_request_gets_a_documented_response(check_case, operation):
    cases = operation.as_strategy(GenerationMode.POSITIVE)
    if operation.body or operation.query:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE)

    @GENERATION_SETTINGS
    @given(case=cases)
    def check_random_case(case):
        check_case(case)

    check_random_case()
