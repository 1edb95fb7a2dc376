from typing import Any

from django.db import transaction
from rest_framework.exceptions import ValidationError

from wrenchline.accounts.models import User
from wrenchline.core.errors import RuleViolationError
from wrenchline.core.idempotency import UNUSABLE_ID_MESSAGE
from wrenchline.core.models import Organisation, OrganisationCounter
from wrenchline.core.transactions import begin_write


@transaction.atomic
def set_up_organisation(*, admin: User, values: dict[str, Any]) -> Organisation:
    """Create the organisation of `admin`. Repeating the call with the same `id` returns it."""
    admin = User.objects.select_for_update().get(id=admin.id)
    if admin.organisation is not None:
        if admin.organisation_id == values.get("id"):
            return admin.organisation
        raise RuleViolationError("Your organisation is already set up.", "organisation_exists")
    organisation = Organisation(**values)
    if Organisation.objects.filter(id=organisation.id).exists():
        raise ValidationError({"id": UNUSABLE_ID_MESSAGE})
    organisation.save(force_insert=True)
    OrganisationCounter.objects.create(organisation=organisation)
    with begin_write(organisation, admin.id) as write:
        write.update_record(organisation)
        write.update_record(admin, organisation=organisation)
    return organisation
