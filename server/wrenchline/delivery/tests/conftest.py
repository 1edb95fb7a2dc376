import pytest

from tests.factories import OrderFactory, RecipientGroupFactory


@pytest.fixture
def recipient_group(organisation):
    """Holds first@example.com and second@example.com."""
    return RecipientGroupFactory(organisation=organisation)


@pytest.fixture
def create_order(organisation, recipient_group):
    """Create an order that is pending for `recipient_group`, unless `values` say otherwise."""

    def create_order(**values):
        defaults = {"recipient_group": recipient_group, "email_status": "pending"}
        return OrderFactory(organisation=organisation, **{**defaults, **values})

    return create_order
