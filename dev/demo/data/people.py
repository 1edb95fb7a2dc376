from dev.demo.logins import EMAILS_BY_ROLE
from dev.demo.specs import Person
from wrenchline.core.roles import Role

MORGAN = Person("Morgan Diaz", EMAILS_BY_ROLE["Administrator"], Role.ADMIN)
SAM = Person("Sam Okafor", EMAILS_BY_ROLE["Planner"], Role.PLANNER)
ALEX = Person("Alex Reed", EMAILS_BY_ROLE["Technician"], Role.TECHNICIAN)
JO = Person("Jo Keller", "jo.keller@example.com", Role.TECHNICIAN)
CHRIS = Person("Chris Novak", "chris.novak@example.com", Role.TECHNICIAN, deactivation_day=-70)
PRIYA = Person("Priya Nair", "priya.nair@example.com", Role.TECHNICIAN, is_invited=True)

ACTIVE_PEOPLE = [MORGAN, SAM, ALEX, JO]
PEOPLE = [*ACTIVE_PEOPLE, CHRIS, PRIYA]
# The people among whom routine work is shared.
TECHNICIANS = [ALEX, JO, CHRIS]

NEW_ADMIN = Person("Taylor Brooks", EMAILS_BY_ROLE["New administrator"], Role.ADMIN)
