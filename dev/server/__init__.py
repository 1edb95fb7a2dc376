"""Development entry points of the server. Run them from the repository root with `python -m`."""

import os
import sys

from dev.server.environment import REPOSITORY_DIRECTORY

sys.path.append(str(REPOSITORY_DIRECTORY / "server"))
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.server.settings")
