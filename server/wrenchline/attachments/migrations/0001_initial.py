import uuid

import django.db.models.deletion
import django.db.models.functions.comparison
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import wrenchline.attachments.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
        ("events", "0001_initial"),
        ("objects", "0001_initial"),
        ("orders", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Attachment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                (
                    "parent_type",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Case(
                            models.When(event__isnull=False, then=models.Value("event")),
                            models.When(then=models.Value("work_order"), work_order__isnull=False),
                            default=models.Value("object"),
                        ),
                        output_field=models.CharField(max_length=16),
                    ),
                ),
                (
                    "parent_id",
                    models.GeneratedField(
                        db_index=True,
                        db_persist=True,
                        expression=django.db.models.functions.comparison.Coalesce(
                            "event", "work_order", "object", output_field=models.UUIDField()
                        ),
                        output_field=models.UUIDField(),
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[("photo", "Photo"), ("document", "Document")],
                        editable=False,
                        max_length=16,
                    ),
                ),
                ("file_name", models.CharField(editable=False, max_length=255)),
                (
                    "file",
                    models.FileField(
                        max_length=200, upload_to=wrenchline.attachments.models.build_storage_path
                    ),
                ),
                (
                    "thumbnail",
                    models.FileField(
                        blank=True,
                        max_length=200,
                        upload_to=wrenchline.attachments.models.build_storage_path,
                    ),
                ),
                ("byte_size", models.PositiveIntegerField(editable=False)),
                ("width", models.PositiveIntegerField(editable=False, null=True)),
                ("height", models.PositiveIntegerField(editable=False, null=True)),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        editable=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="attachments",
                        to="events.event",
                    ),
                ),
                (
                    "object",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="attachments",
                        to="objects.maintenanceobject",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="core.organisation",
                    ),
                ),
                (
                    "work_order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="attachments",
                        to="orders.workorder",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["organisation", "version", "id"], name="attachment_sync")
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(
                                ("event__isnull", False), ("object", None), ("work_order", None)
                            ),
                            models.Q(
                                ("event", None), ("object", None), ("work_order__isnull", False)
                            ),
                            models.Q(
                                ("event", None), ("object__isnull", False), ("work_order", None)
                            ),
                            _connector="OR",
                        ),
                        name="attachment_has_one_parent",
                    )
                ],
            },
        ),
    ]
