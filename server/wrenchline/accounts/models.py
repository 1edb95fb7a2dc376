from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower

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
