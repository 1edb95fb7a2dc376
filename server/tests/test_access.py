"""Every endpoint refuses anonymous callers, the wrong role and another organisation's ids."""

import re
import uuid
from importlib import import_module
from pathlib import Path

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from drf_spectacular.generators import EndpointEnumerator
from rest_framework.test import APIClient

import wrenchline
from tests.access import ANONYMOUS, EVERY_ROLE
from tests.clients import UserClient
from tests.factories import OrganisationFactory, UserFactory

ALL_CASES = [
    case
    for path in sorted(Path(wrenchline.__file__).parent.glob("*/tests/access_cases.py"))
    for case in import_module(f"wrenchline.{path.parts[-3]}.tests.access_cases").ACCESS_CASES
]
CASES = [case for case in ALL_CASES if case.roles is not ANONYMOUS]
LIST_CASES = [
    case for case in CASES if case.method == "GET" and case.factory and "{id}" not in case.path
]


def send_request(client, case, record_id=None, body=None):
    path = case.path.replace("{id}", str(record_id or uuid.uuid4()))
    path = re.sub(r"\{\w+\}", str(uuid.uuid4()), path)
    send = getattr(client, case.method.lower())
    return send(path, {**case.body, **(body or {})}, format=case.body_format)


def test_every_endpoint_has_an_access_case():
    endpoints = EndpointEnumerator().get_api_endpoints()

    assert {f"{method} {path}" for path, _, method, _ in endpoints} == set(map(str, ALL_CASES))


@pytest.mark.parametrize("case", CASES, ids=str)
def test_anonymous_caller_is_refused(case):
    assert send_request(APIClient(), case).status_code == 401


@pytest.mark.parametrize("role", EVERY_ROLE)
@pytest.mark.parametrize("case", CASES, ids=str)
def test_only_listed_roles_are_admitted(organisation, case, role):
    client = UserClient(UserFactory(organisation=organisation, role=role))

    response = send_request(client, case)

    assert (response.status_code != 403) == (role in case.roles)


@pytest.mark.parametrize("case", [case for case in CASES if "{id}" in case.path], ids=str)
def test_path_id_of_another_organisation_is_not_found(admin_client, case):
    foreign_record = case.factory(organisation=OrganisationFactory())

    assert send_request(admin_client, case, foreign_record.id).status_code == 404


@pytest.mark.parametrize(
    ("case", "field_name"), [(case, name) for case in CASES for name in case.references], ids=str
)
def test_body_id_of_another_organisation_is_unknown(organisation, admin_client, case, field_name):
    record_id = case.factory(organisation=organisation).id if "{id}" in case.path else None
    foreign_id = case.references[field_name](organisation=OrganisationFactory()).id
    value = [foreign_id] if field_name.endswith("Ids") else foreign_id

    response = send_request(admin_client, case, record_id, {field_name: value})

    assert response.status_code == 422
    assert response.json()["fields"][field_name] == ["This record does not exist or was deleted."]


@pytest.mark.parametrize(
    "case",
    [case for case in CASES if case.method == "POST" and case.factory and "{id}" not in case.path],
    ids=str,
)
def test_create_cannot_reuse_id_of_another_organisation(admin_client, case):
    foreign_record = case.factory(organisation=OrganisationFactory())

    response = send_request(admin_client, case, body={"id": foreign_record.id})

    assert response.status_code == 422
    assert response.json()["fields"] == {"id": ["This id cannot be used."]}


@pytest.mark.parametrize("case", LIST_CASES, ids=str)
def test_list_omits_records_of_another_organisation(admin_client, case):
    foreign_record = case.factory(organisation=OrganisationFactory())

    results = send_request(admin_client, case).json()["results"]

    assert str(foreign_record.id) not in [record["id"] for record in results]


@pytest.mark.parametrize("case", LIST_CASES, ids=str)
def test_list_query_count_is_independent_of_row_count(
    organisation, admin_client, case, django_assert_num_queries
):
    case.factory(organisation=organisation)
    with CaptureQueriesContext(connection) as single_row_queries:
        send_request(admin_client, case)
    expected_count = len(single_row_queries)
    for _ in range(5):
        case.factory(organisation=organisation)

    with django_assert_num_queries(expected_count):
        send_request(admin_client, case)
