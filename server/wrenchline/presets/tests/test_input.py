import pytest

from tests.factories import RecipientGroupFactory
from wrenchline.presets.models import RecipientGroup


def create_group(client, addresses):
    return client.post("/recipients", {"name": "Workshop", "emails": addresses})


def build_addresses(count):
    return [f"user{index}@example.com" for index in range(count)]


def test_addresses_are_trimmed(admin_client):
    assert create_group(admin_client, [" kim@example.com "]).json()["emails"] == ["kim@example.com"]


def test_repeated_address_is_stored_once(admin_client):
    response = create_group(admin_client, ["Kim@example.com", "lee@example.com", "kim@EXAMPLE.com"])

    assert response.json()["emails"] == ["Kim@example.com", "lee@example.com"]


@pytest.mark.parametrize(
    "address",
    ["lee.example.com", "100%s@", "lee@example.com, kim@example.com", "lee@example.com\nBcc: x"],
)
def test_invalid_address_is_named(admin_client, address):
    response = create_group(admin_client, ["kim@example.com", address])

    assert response.json()["fields"] == {
        "emails.1": [f"“{address}” is not a valid e-mail address."]
    }
    assert RecipientGroup.objects.count() == 0


def test_group_needs_an_address(admin_client):
    response = create_group(admin_client, [])

    assert response.json()["fields"] == {"emails": ["Add at least one e-mail address."]}


def test_group_takes_50_addresses(admin_client):
    assert create_group(admin_client, build_addresses(50)).status_code == 201


def test_group_refuses_51_addresses(admin_client):
    response = create_group(admin_client, build_addresses(51))

    assert response.json()["fields"] == {"emails": ["A group can have at most 50 addresses."]}


@pytest.mark.parametrize("addresses", [None, "kim@example.com", {}, [None], [["kim@example.com"]]])
def test_malformed_address_list_is_rejected(admin_client, addresses):
    assert create_group(admin_client, addresses).status_code == 422


def test_renaming_a_group_keeps_its_addresses(organisation, admin_client):
    group = RecipientGroupFactory(organisation=organisation, emails=["kim@example.com"])

    record = admin_client.patch(f"/recipients/{group.id}", {"name": "Night shift"}).json()

    assert (record["name"], record["emails"]) == ("Night shift", ["kim@example.com"])


def test_printer_description_is_optional(admin_client):
    assert admin_client.post("/printers", {"name": "Workshop"}).json()["description"] == ""


def test_printer_needs_a_name(admin_client):
    assert list(admin_client.post("/printers", {"name": " "}).json()["fields"]) == ["name"]
