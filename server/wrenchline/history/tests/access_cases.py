from tests.access import EVERY_ROLE, AccessCase
from tests.factories import ObjectFactory

ACCESS_CASES = [
    AccessCase("GET", "/objects/{id}/history", EVERY_ROLE, ObjectFactory),
    AccessCase("GET", "/objects/{id}/measurements", EVERY_ROLE, ObjectFactory),
    AccessCase("GET", "/objects/{id}/affected-work", EVERY_ROLE, ObjectFactory),
    AccessCase("GET", "/objects/{id}/affected-work/export", EVERY_ROLE, ObjectFactory),
]
