from django.db import models
from django.db.models.functions import Lower

from wrenchline.core.limits import MAX_CODE_LENGTH, MAX_NAME_LENGTH
from wrenchline.core.models import VersionedModel


class CodeList(models.TextChoices):
    CAUSE = "cause"
    FAULT = "fault"
    FEEDBACK = "feedback"


class Code(VersionedModel):
    table_name = "codes"

    list = models.CharField(max_length=16, choices=CodeList)
    code = models.CharField(max_length=MAX_CODE_LENGTH)
    text = models.CharField(max_length=MAX_NAME_LENGTH)
    active = models.BooleanField(default=True)

    class Meta(VersionedModel.Meta):
        constraints = [
            models.UniqueConstraint("organisation", "list", Lower("code"), name="code_unique")
        ]

    def __str__(self) -> str:
        return f"{self.code} {self.text}"


class CodedModel(VersionedModel):
    """A record that can carry one code of each list."""

    cause_code = models.ForeignKey(
        Code,
        null=True,
        blank=True,
        on_delete=models.PROTECT,
        related_name="+",
        limit_choices_to={"list": CodeList.CAUSE},
    )
    fault_code = models.ForeignKey(
        Code,
        null=True,
        blank=True,
        on_delete=models.PROTECT,
        related_name="+",
        limit_choices_to={"list": CodeList.FAULT},
    )
    feedback_code = models.ForeignKey(
        Code,
        null=True,
        blank=True,
        on_delete=models.PROTECT,
        related_name="+",
        limit_choices_to={"list": CodeList.FEEDBACK},
    )

    class Meta(VersionedModel.Meta):
        abstract = True
