from tests.access import ADMIN_ONLY, EVERY_ROLE, AccessCase
from tests.factories import PrinterFactory, RecipientGroupFactory

ACCESS_CASES = [
    AccessCase("GET", "/recipients", EVERY_ROLE, RecipientGroupFactory),
    AccessCase("POST", "/recipients", ADMIN_ONLY, RecipientGroupFactory),
    AccessCase("GET", "/recipients/{id}", EVERY_ROLE, RecipientGroupFactory),
    AccessCase("PATCH", "/recipients/{id}", ADMIN_ONLY, RecipientGroupFactory),
    AccessCase("DELETE", "/recipients/{id}", ADMIN_ONLY, RecipientGroupFactory),
    AccessCase("GET", "/printers", EVERY_ROLE, PrinterFactory),
    AccessCase("POST", "/printers", ADMIN_ONLY, PrinterFactory),
    AccessCase("GET", "/printers/{id}", EVERY_ROLE, PrinterFactory),
    AccessCase("PATCH", "/printers/{id}", ADMIN_ONLY, PrinterFactory),
    AccessCase("DELETE", "/printers/{id}", ADMIN_ONLY, PrinterFactory),
]
