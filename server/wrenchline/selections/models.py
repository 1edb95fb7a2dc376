from django.db import models
from django.db.models.functions import Lower

from wrenchline.accounts.models import User
from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.models import VersionedModel

SORT_KEYS = ["name", "code", "type", "nextDue", "lastEvent"]
# A leading "-" sorts in descending order.
SORT_CHOICES = {sort: sort for key in SORT_KEYS for sort in (key, f"-{key}")}


class SavedSelection(VersionedModel):
    """A filter and sort order of the Object Explorer, which only `user` can see."""

    table_name = "selections"

    user = models.ForeignKey(User, editable=False, on_delete=models.PROTECT, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # An object in the form of `SelectionFilterSerializer`.
    filter = models.JSONField()
    sort = models.CharField(max_length=16, choices=SORT_CHOICES, default="name")

    class Meta(VersionedModel.Meta):
        constraints = [models.UniqueConstraint("user", Lower("name"), name="selection_name_unique")]

    def __str__(self) -> str:
        return self.name
