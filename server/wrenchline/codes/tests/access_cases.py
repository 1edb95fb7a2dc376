from tests.access import ADMIN_ONLY, EVERY_ROLE, AccessCase
from tests.factories import CodeFactory

ACCESS_CASES = [
    AccessCase("GET", "/codes", EVERY_ROLE, CodeFactory),
    AccessCase("POST", "/codes", ADMIN_ONLY, CodeFactory),
    AccessCase("POST", "/codes/starter", ADMIN_ONLY),
    AccessCase("GET", "/codes/{id}", EVERY_ROLE, CodeFactory),
    AccessCase("PATCH", "/codes/{id}", ADMIN_ONLY, CodeFactory),
    AccessCase("DELETE", "/codes/{id}", ADMIN_ONLY, CodeFactory),
]
