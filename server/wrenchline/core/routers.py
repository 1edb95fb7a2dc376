from collections.abc import Mapping
from typing import Any

from rest_framework.routers import SimpleRouter


class RecordRouter(SimpleRouter):
    """Routes the actions in a view set's `allowed_roles`, without a trailing slash."""

    def __init__(self) -> None:
        super().__init__(trailing_slash=False, use_regex_path=False)

    def get_method_map(self, viewset: Any, method_map: Mapping[str, str]) -> dict[str, str]:
        return {
            method: action
            for method, action in method_map.items()
            if action in viewset.allowed_roles
        }
