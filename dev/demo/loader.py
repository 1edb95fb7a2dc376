"""Creates the organisations and accounts of the development server."""

from functools import cache

from django.contrib.auth.hashers import make_password
from django.db import transaction

from dev.demo.data.people import ACTIVE_PEOPLE, ADMIN, NEW_ADMIN, Person
from dev.demo.logins import LOGIN_DOMAIN, PASSWORD, replace_domain
from wrenchline.accounts.models import User
from wrenchline.core.models import Organisation, OrganisationCounter
from wrenchline.core.transactions import begin_write
from wrenchline.objects.models import MaintenanceObject


@transaction.atomic
def load_demo_once() -> None:
    if not User.objects.filter(email=ADMIN.email).exists():
        create_demo_organisation(LOGIN_DOMAIN)
        create_new_admin(LOGIN_DOMAIN)


def create_new_admin(email_domain: str) -> User:
    admin = _build_user(NEW_ADMIN, email_domain)
    admin.save()
    return admin


@transaction.atomic
def create_empty_organisation(email_domain: str) -> Organisation:
    organisation = Organisation.objects.create(name="North Works", time_zone="Europe/Berlin")
    OrganisationCounter.objects.create(organisation=organisation)
    with begin_write(organisation, user_id=None) as write:
        write.update_record(organisation)
        for person in ACTIVE_PEOPLE:
            write.insert_record(_build_user(person, email_domain))
    return organisation


@transaction.atomic
def create_demo_organisation(email_domain: str) -> Organisation:
    organisation = create_empty_organisation(email_domain)
    with begin_write(organisation, user_id=None) as write:
        write.insert_record(MaintenanceObject(code="NW", name="North Works", type="site"))
    return organisation


def _build_user(person: Person, email_domain: str) -> User:
    return User(
        email=replace_domain(person.email, email_domain),
        display_name=person.name,
        role=person.role,
        password=_hash_password(),
    )


@cache
def _hash_password() -> str:
    return make_password(PASSWORD)
