from django.db import models


class Role(models.TextChoices):
    ADMIN = "admin", "Administrator"
    PLANNER = "planner"
    TECHNICIAN = "technician"


ALL_ROLES = frozenset(Role)
PLANNING_ROLES = frozenset({Role.ADMIN, Role.PLANNER})
ADMIN_ROLES = frozenset({Role.ADMIN})
