from typing import Any

from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from wrenchline.accounts.models import User
from wrenchline.core.errors import RuleViolationError
from wrenchline.core.models import Organisation, OrganisationCounter
from wrenchline.core.roles import Role
from wrenchline.core.transactions import begin_write


def authenticate_user(*, email: str, password: str) -> User:
    user = authenticate(email=email.lower(), password=password)
    if user is None or not user.active:
        raise AuthenticationFailed("E-mail or password incorrect", "invalid_credentials")
    return user


def create_admin(*, email: str, display_name: str, password: str) -> User:
    """Create an administrator without an organisation, or raise Django's `ValidationError`."""
    user = User(email=email.strip().lower(), display_name=display_name, role=Role.ADMIN)
    validate_password(password, user)
    user.set_password(password)
    user.full_clean(exclude=["organisation", "menu_config"])
    user.save()
    return user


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
        raise ValidationError({"id": "This id cannot be used."})
    organisation.save(force_insert=True)
    OrganisationCounter.objects.create(organisation=organisation)
    with begin_write(organisation, admin.id) as write:
        write.update_record(organisation)
        write.update_record(admin, organisation=organisation)
    return organisation
