"""Creates the organisations and accounts of the development server."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction

from dev.demo.builders.insertion import insert_plant
from dev.demo.builders.master_data import build_user
from dev.demo.data.people import ACTIVE_PEOPLE, MORGAN, NEW_ADMIN
from dev.demo.logins import LOGIN_DOMAIN
from wrenchline.accounts.models import User
from wrenchline.core.models import Organisation, OrganisationCounter
from wrenchline.core.transactions import WriteTransaction, begin_write


@transaction.atomic
def load_demo_once() -> None:
    """Create the demo plant and the accounts of `logins.json`, unless they exist."""
    if not User.objects.filter(email=MORGAN.email).exists():
        create_demo_organisation(LOGIN_DOMAIN)
        create_new_admin(LOGIN_DOMAIN)


def create_new_admin(email_domain: str) -> User:
    admin = build_user(NEW_ADMIN, email_domain)
    admin.save()
    return admin


def create_empty_organisation(email_domain: str) -> Organisation:
    with _begin_new_organisation() as write:
        for person in ACTIVE_PEOPLE:
            write.insert_record(build_user(person, email_domain))
    return write.organisation


def create_demo_organisation(email_domain: str) -> Organisation:
    with _begin_new_organisation() as write:
        insert_plant(write, email_domain)
    return write.organisation


@contextmanager
def _begin_new_organisation() -> Iterator[WriteTransaction]:
    with transaction.atomic():
        organisation = Organisation.objects.create(name="North Works", time_zone="Europe/Berlin")
        OrganisationCounter.objects.create(organisation=organisation)
        with begin_write(organisation, user_id=None) as write:
            write.update_record(organisation)
            yield write
