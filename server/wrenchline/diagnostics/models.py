from django.db import models
from django.utils import timezone

MAX_IDENTIFIER_LENGTH = 100
MAX_VERSION_LENGTH = 32


class ErrorReport(models.Model):
    """An error in the app. It names no user, organisation or device."""

    error_class = models.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    # A list in the form of `StackFrameSerializer`, innermost frame first.
    frames = models.JSONField()
    screen_name = models.CharField(max_length=MAX_IDENTIFIER_LENGTH, blank=True)
    app_version = models.CharField(max_length=MAX_VERSION_LENGTH)
    os_version = models.CharField(max_length=MAX_VERSION_LENGTH)
    # Without the time of day, which an access log could link to an IP address.
    received_date = models.DateField(default=timezone.localdate)

    def __str__(self) -> str:
        return f"{self.error_class} on {self.received_date}"


class JobRun(models.Model):
    """The latest run of a scheduled job."""

    job_name = models.CharField(primary_key=True, max_length=32)
    finished_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.job_name} at {self.finished_at}"
