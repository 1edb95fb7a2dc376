"""Users, codes, presets and objects."""

import csv
from datetime import time
from functools import cache
from importlib.resources import files

from django.contrib.auth.hashers import make_password

from dev.demo.builders.plant import SETUP_DAY, Plant
from dev.demo.data.people import PEOPLE
from dev.demo.data.presets import DEACTIVATED_CODES, PRINTERS, RECIPIENT_GROUPS
from dev.demo.logins import PASSWORD, replace_domain
from dev.demo.specs import Person
from wrenchline.accounts.models import User
from wrenchline.codes.models import Code, CodeList
from wrenchline.codes.starter import STARTER_CODES
from wrenchline.objects.models import MaintenanceObject, ObjectStatus, ObjectType
from wrenchline.presets.models import PrinterPreset, RecipientGroup


def build_user(person: Person, email_domain: str) -> User:
    return User(
        email=replace_domain(person.email, email_domain),
        display_name=person.name,
        role=person.role,
        active=person.deactivation_day is None,
        invitation_pending=person.is_invited,
        password=make_password(None) if person.is_invited else _hash_password(),
    )


def add_master_data(plant: Plant) -> None:
    for person in PEOPLE:
        plant.users[person] = plant.add_record(build_user(person, plant.email_domain))
    _add_codes(plant, STARTER_CODES, active=True)
    _add_codes(plant, DEACTIVATED_CODES, active=False)
    _add_presets(plant)
    with files("dev.demo.data").joinpath("objects.csv").open(encoding="utf-8") as csv_file:
        for row in csv.DictReader(csv_file):
            plant.objects[row["code"]] = plant.add_record(_build_object(plant, row))


@cache
def _hash_password() -> str:
    """Hashing is slow by design, so all users share one hash."""
    return make_password(PASSWORD)


def _add_codes(
    plant: Plant, texts_by_list: dict[CodeList, dict[str, str]], *, active: bool
) -> None:
    for code_list, texts_by_code in texts_by_list.items():
        for code, text in texts_by_code.items():
            record = Code(list=code_list, code=code, text=text, active=active)
            plant.codes[code_list, code] = plant.add_record(record)


def _add_presets(plant: Plant) -> None:
    for name, addresses in RECIPIENT_GROUPS.items():
        emails = [replace_domain(address, plant.email_domain) for address in addresses]
        plant.recipient_groups[name] = plant.add_record(RecipientGroup(name=name, emails=emails))
    for name, description in PRINTERS.items():
        plant.printers[name] = plant.add_record(PrinterPreset(name=name, description=description))


def _build_object(plant: Plant, row: dict[str, str]) -> MaintenanceObject:
    created_at = plant.get_instant(plant.get_date(int(row["creation_day"] or SETUP_DAY)), time(9))
    return MaintenanceObject(
        code=row["code"],
        parent=plant.objects[row["parent"]] if row["parent"] else None,
        name=row["name"],
        type=ObjectType(row["type"]),
        status=ObjectStatus(row["status"]),
        manufacturer=row["manufacturer"],
        serial_no=row["serial_no"],
        notes=row["notes"],
        nav_x=float(row["nav_x"]) if row["nav_x"] else None,
        nav_y=float(row["nav_y"]) if row["nav_y"] else None,
        created_at=created_at,
        updated_at=created_at,
    )
