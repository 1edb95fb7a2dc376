"""The committed OpenAPI file, whose requests go to the application in this process."""

import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

SCHEMA = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml",
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
SCHEMA.app = WSGIHandler()
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
