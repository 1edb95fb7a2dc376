from tests.access import ADMIN_AND_PLANNER, AccessCase
from tests.factories import TemplateFactory

ACCESS_CASES = [
    AccessCase("GET", "/reports/catalogue", ADMIN_AND_PLANNER),
    AccessCase("POST", "/reports/run", ADMIN_AND_PLANNER),
    AccessCase("POST", "/reports/export", ADMIN_AND_PLANNER),
    AccessCase("GET", "/templates", ADMIN_AND_PLANNER, TemplateFactory),
    AccessCase("POST", "/templates", ADMIN_AND_PLANNER, TemplateFactory),
    AccessCase("GET", "/templates/{id}", ADMIN_AND_PLANNER, TemplateFactory),
    AccessCase("PATCH", "/templates/{id}", ADMIN_AND_PLANNER, TemplateFactory),
    AccessCase("DELETE", "/templates/{id}", ADMIN_AND_PLANNER, TemplateFactory),
]
