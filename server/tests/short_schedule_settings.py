"""Production settings in which generation and pending e-mail run every two seconds."""

# Re-exports every production setting.
from config.settings import *  # noqa: F403
from config.settings import CELERY_BEAT_SCHEDULE

for job_name in ["generate-orders", "send-pending-order-emails"]:
    CELERY_BEAT_SCHEDULE[job_name]["schedule"] = 2
