from tests.access import ADMIN_AND_PLANNER, EVERY_ROLE, AccessCase
from tests.factories import ObjectFactory

REFERENCES = {"parentId": ObjectFactory}

ACCESS_CASES = [
    AccessCase("GET", "/objects", EVERY_ROLE, ObjectFactory),
    AccessCase("POST", "/objects", ADMIN_AND_PLANNER, ObjectFactory, REFERENCES),
    AccessCase("GET", "/objects/{id}", EVERY_ROLE, ObjectFactory),
    AccessCase("PATCH", "/objects/{id}", ADMIN_AND_PLANNER, ObjectFactory, REFERENCES),
]
