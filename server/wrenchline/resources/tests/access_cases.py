from tests.access import EVERY_ROLE, AccessCase
from tests.factories import ObjectFactory, OrderFactory, ResourceFactory, UserFactory

REFERENCES = {"parentId": OrderFactory, "personId": UserFactory, "toolObjectId": ObjectFactory}
BODY = {"parentType": "work_order"}

ACCESS_CASES = [
    AccessCase("GET", "/resources", EVERY_ROLE, ResourceFactory),
    AccessCase("POST", "/resources", EVERY_ROLE, ResourceFactory, REFERENCES, BODY),
    AccessCase("GET", "/resources/{id}", EVERY_ROLE, ResourceFactory),
    AccessCase("PATCH", "/resources/{id}", EVERY_ROLE, ResourceFactory, REFERENCES, BODY),
    AccessCase("DELETE", "/resources/{id}", EVERY_ROLE, ResourceFactory),
]
