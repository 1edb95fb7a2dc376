import os

from django.core.exceptions import ImproperlyConfigured


def get_required_variable(name: str, description: str) -> str:
    """Return the environment variable `name` as it is, or stop start-up if it is missing or blank.

    django-environ accepts a blank value, and reads a leading `$` as another variable's name.
    """
    value = os.environ.get(name, "")
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable to {description}.")
    return value
