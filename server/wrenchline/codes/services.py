from typing import Any

from django.db.models import Value
from django.db.models.functions import Lower
from rest_framework.exceptions import ValidationError

from wrenchline.codes.models import Code
from wrenchline.codes.starter import STARTER_CODES
from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction


def create_code(write: WriteTransaction, *, values: dict[str, Any]) -> Code:
    record = Code(**values)
    _check_code_is_unique(write, record, record.code)
    write.insert_record(record)
    return record


def update_code(write: WriteTransaction, *, record: Code, changes: dict[str, Any]) -> None:
    if changes.get("list", record.list) != record.list:
        raise ValidationError({"list": "A code cannot be moved to another list."})
    if "code" in changes:
        _check_code_is_unique(write, record, changes["code"])
    write.update_record(record, **changes)


def delete_code(write: WriteTransaction, *, record: Code) -> None:
    if record.is_referenced():
        raise RuleViolationError(
            "This code is in use, so it can only be deactivated.", "code_in_use"
        )
    write.delete_record(record)


def add_starter_codes(write: WriteTransaction) -> list[Code]:
    """Create and return each of `STARTER_CODES` that its list does not hold yet."""
    stored_codes = Code.objects.filter(organisation=write.organisation)
    stored_keys = set(stored_codes.values_list("list", Lower("code")))
    new_records = [
        Code(list=code_list, code=code, text=text)
        for code_list, texts_by_code in STARTER_CODES.items()
        for code, text in texts_by_code.items()
        if (code_list, code.lower()) not in stored_keys
    ]
    for record in new_records:
        write.insert_record(record)
    return new_records


def _check_code_is_unique(write: WriteTransaction, record: Code, code: str) -> None:
    siblings = Code.objects.filter(organisation=write.organisation, list=record.list)
    duplicates = siblings.alias(lower_code=Lower("code")).filter(lower_code=Lower(Value(code)))
    if duplicate := duplicates.exclude(id=record.id).first():
        raise ValidationError({"code": f"“{duplicate.text}” already has this code."})
