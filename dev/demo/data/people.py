from typing import NamedTuple

from dev.demo.logins import EMAILS_BY_ROLE
from wrenchline.core.roles import Role


class Person(NamedTuple):
    name: str
    email: str
    role: Role
    active: bool = True
    invitation_pending: bool = False


ADMIN = Person("Morgan Diaz", EMAILS_BY_ROLE["Administrator"], Role.ADMIN)
PLANNER = Person("Sam Okafor", EMAILS_BY_ROLE["Planner"], Role.PLANNER)
TECHNICIAN = Person("Alex Reed", EMAILS_BY_ROLE["Technician"], Role.TECHNICIAN)
SECOND_TECHNICIAN = Person("Jo Keller", "jo.keller@example.com", Role.TECHNICIAN)
NEW_ADMIN = Person("Taylor Brooks", EMAILS_BY_ROLE["New administrator"], Role.ADMIN)

ACTIVE_PEOPLE = [ADMIN, PLANNER, TECHNICIAN, SECOND_TECHNICIAN]
