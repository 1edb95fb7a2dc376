from tests.access import EVERY_ROLE, AccessCase
from tests.factories import ObjectFactory

ACCESS_CASES = [AccessCase("GET", "/objects/{id}/logbook", EVERY_ROLE, ObjectFactory)]
