"""Finds the stored object, plan and assignee that a plan row names."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from rest_framework.exceptions import ValidationError

from wrenchline.accounts.models import User
from wrenchline.core.errors import build_error_body
from wrenchline.core.models import Organisation
from wrenchline.imports.rows import Row
from wrenchline.imports.text import build_lookup_key, find_by_code
from wrenchline.objects.models import MaintenanceObject
from wrenchline.plans.models import MaintenancePlan
from wrenchline.plans.serializers import validate_active_user


class ObjectSummary(NamedTuple):
    id: UUID
    code: str
    name: str
    status: str


def build_plan_key(row: Row, summary: ObjectSummary) -> tuple[UUID, str]:
    return summary.id, build_lookup_key(row.values.get("title", ""))


class ReferenceIndex:
    """Each `find_` method adds an error to the row if its reference is invalid."""

    def __init__(self, organisation: Organisation) -> None:
        objects = MaintenanceObject.objects.filter(organisation=organisation)
        summaries = map(ObjectSummary._make, objects.values_list(*ObjectSummary._fields))
        self.objects_by_code = {build_lookup_key(summary.code): summary for summary in summaries}

        self.plans_by_key: dict[tuple[UUID, str], list[MaintenancePlan]] = defaultdict(list)
        for plan in MaintenancePlan.objects.filter(organisation=organisation).iterator():
            self.plans_by_key[plan.object_id, build_lookup_key(plan.title)].append(plan)

        self.users_by_key: dict[str, set[User]] = defaultdict(set)
        for user in User.objects.filter(organisation=organisation):
            self.users_by_key[build_lookup_key(user.email)].add(user)
            self.users_by_key[build_lookup_key(user.display_name)].add(user)

    def find_object(self, row: Row) -> ObjectSummary | None:
        summary = find_by_code(self.objects_by_code, row.values.get("object", ""))
        if summary is None:
            row.add_error("object", "No object has this code. Import your objects first.")
        return summary

    def find_plan(self, row: Row, summary: ObjectSummary) -> MaintenancePlan | None:
        plans = self.plans_by_key.get(build_plan_key(row, summary), [])
        if len(plans) > 1:
            row.add_error("title", "This object has several plans with this title. Rename one.")
        return plans[0] if plans else None

    def find_assignee(self, row: Row, stored_assignee_id: UUID | None) -> User | None:
        if "assignee" not in row.values:
            return None
        users = self.users_by_key.get(build_lookup_key(row.values["assignee"]))
        if not users:
            row.add_error("assignee", "No user has this e-mail address or name.")
            return None
        user, *other_users = users
        if other_users:
            row.add_error("assignee", "Several users have this name. Give the e-mail address.")
        elif user.id != stored_assignee_id:
            try:
                validate_active_user(user)
            except ValidationError as error:
                row.add_error("assignee", build_error_body(error)["message"])
        return user
