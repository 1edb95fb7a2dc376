from tests.access import CODE_REFERENCES, EVERY_ROLE, AccessCase
from tests.factories import EventFactory, ObjectFactory, OrderFactory

REFERENCES = {"objectId": ObjectFactory, "workOrderId": OrderFactory, **CODE_REFERENCES}

ACCESS_CASES = [
    AccessCase("GET", "/events", EVERY_ROLE, EventFactory),
    AccessCase("POST", "/events", EVERY_ROLE, EventFactory, REFERENCES),
    AccessCase("GET", "/events/{id}", EVERY_ROLE, EventFactory),
    AccessCase("POST", "/events/{id}/void", EVERY_ROLE, EventFactory),
]
