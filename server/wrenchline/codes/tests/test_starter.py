from collections import Counter

from tests.factories import CodeFactory
from wrenchline.codes.models import Code


def test_starter_codes_fill_all_three_lists(admin_client):
    records = admin_client.post("/codes/starter").json()["results"]

    counts_by_list = Counter(record["list"] for record in records)
    assert counts_by_list == {"cause": 10, "fault": 10, "feedback": 8}


def test_second_call_adds_nothing(admin_client):
    admin_client.post("/codes/starter")

    response = admin_client.post("/codes/starter")

    assert response.json() == {"results": []}
    assert Code.objects.count() == 28


def test_existing_code_stays_unchanged(organisation, admin_client):
    CodeFactory(organisation=organisation, list="fault", code="leak", text="Drip", active=False)

    admin_client.post("/codes/starter")

    code = Code.objects.get(code__iexact="leak")
    assert (code.text, code.active) == ("Drip", False)


def test_codes_of_another_organisation_do_not_count_as_existing(admin_client):
    CodeFactory(list="fault", code="LEAK")

    assert len(admin_client.post("/codes/starter").json()["results"]) == 28


def test_starter_codes_reach_an_existing_replica(admin_client, technician_client):
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    admin_client.post("/codes/starter")

    page = technician_client.get("/sync/changes", {"cursor": cursor}).json()
    assert len(page["records"]["codes"]) == 28
