from tests.access import EVERY_ROLE, AccessCase
from tests.factories import SelectionFactory

ACCESS_CASES = [
    AccessCase("GET", "/selections", EVERY_ROLE, SelectionFactory),
    AccessCase("POST", "/selections", EVERY_ROLE, SelectionFactory),
    AccessCase("GET", "/selections/{id}", EVERY_ROLE, SelectionFactory),
    AccessCase("PATCH", "/selections/{id}", EVERY_ROLE, SelectionFactory),
    AccessCase("DELETE", "/selections/{id}", EVERY_ROLE, SelectionFactory),
]
