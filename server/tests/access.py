"""Describes an endpoint for `test_access.py`. Each app lists its own in `tests/access_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial

from tests.factories import CodeFactory

ANONYMOUS = None
EVERY_ROLE = ("admin", "planner", "technician")
ADMIN_AND_PLANNER = ("admin", "planner")
ADMIN_ONLY = ("admin",)

CODE_REFERENCES = {
    "causeCodeId": partial(CodeFactory, list="cause"),
    "faultCodeId": partial(CodeFactory, list="fault"),
    "feedbackCodeId": partial(CodeFactory, list="feedback"),
}


@dataclass(frozen=True)
class AccessCase:
    method: str
    path: str
    """As in the OpenAPI file, such as `/objects/{id}`."""
    roles: tuple[str, ...] | None
    """The roles that may call the endpoint, or `ANONYMOUS`."""
    factory: Callable | None = None
    """Called with `organisation`; builds the record that `{id}` names."""
    references: dict[str, Callable] = field(default_factory=dict)
    """A factory for each body field that takes a record id. A name ending in `Ids` takes a list."""
    body: dict = field(default_factory=dict)
    """Body fields without which the references are not resolved."""
    body_format: str = "json"

    def __str__(self):
        return f"{self.method} {self.path}"
