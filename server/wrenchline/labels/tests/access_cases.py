from tests.access import EVERY_ROLE, AccessCase
from tests.factories import ObjectFactory

ACCESS_CASES = [
    AccessCase("POST", "/objects/labels", EVERY_ROLE, references={"objectIds": ObjectFactory})
]
