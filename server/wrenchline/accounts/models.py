import uuid
from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.models import Organisation, VersionedModel
from wrenchline.core.roles import Role


class User(AbstractBaseUser, VersionedModel):
    table_name = "users"

    # Null only for an administrator who has not yet set up an organisation.
    organisation = models.ForeignKey(  # type: ignore[assignment]
        Organisation, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(max_length=16, choices=Role)
    active = models.BooleanField(default=True)
    invitation_pending = models.BooleanField(default=False, editable=False)
    menu_config = models.JSONField(default=list)
    # Every token carries this number, so incrementing it ends all sessions of the user.
    session_version = models.PositiveIntegerField(default=0, editable=False)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta(VersionedModel.Meta):
        constraints = [
            models.UniqueConstraint(Lower("email"), name="user_email_unique"),
            models.CheckConstraint(
                condition=models.Q(organisation__isnull=False) | models.Q(role=Role.ADMIN),
                name="user_has_organisation",
            ),
        ]


class CodePurpose(models.TextChoices):
    INVITATION = "invitation"
    RESET = "reset"


class OneTimeCode(models.Model):
    """The one code with which `user` may choose a password.

    The worker generates the code when it sends the mail, so the code is in clear nowhere else.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    purpose = models.CharField(max_length=16, choices=CodePurpose)
    requested_at = models.DateTimeField(default=timezone.now)
    # `code_hash` and `expires_at` are empty until the worker has generated the code.
    code_hash = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField(null=True)
    # Null while the mail is pending.
    sent_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"{self.purpose} code of user {self.user_id}"
