import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("codes", "0001_initial"),
        ("core", "0001_initial"),
        ("objects", "0001_initial"),
        ("plans", "0001_initial"),
        ("presets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        UnaccentExtension(),
        migrations.CreateModel(
            name="WorkOrder",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                ("number", models.PositiveIntegerField(editable=False)),
                ("title", models.CharField(max_length=120)),
                ("description", models.TextField(blank=True, max_length=4000)),
                (
                    "kind",
                    models.CharField(
                        choices=[("inspection", "Inspection"), ("maintenance", "Maintenance")],
                        default="maintenance",
                        max_length=16,
                    ),
                ),
                ("is_calibration", models.BooleanField(default=False, editable=False)),
                ("due_date", models.DateField()),
                ("skipped_cycle_count", models.PositiveIntegerField(default=0, editable=False)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("in_progress", "In progress"),
                            ("done", "Done"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="open",
                        editable=False,
                        max_length=16,
                    ),
                ),
                ("step_results", models.JSONField(default=list)),
                ("has_failed_step", models.BooleanField(default=False, editable=False)),
                ("has_out_of_limit", models.BooleanField(default=False, editable=False)),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("started_at", models.DateTimeField(editable=False, null=True)),
                ("completed_at", models.DateTimeField(editable=False, null=True)),
                ("cancelled_at", models.DateTimeField(editable=False, null=True)),
                ("cancel_note", models.TextField(blank=True, editable=False)),
                ("received_at", models.DateTimeField(editable=False, null=True)),
                ("completed_version", models.BigIntegerField(editable=False, null=True)),
                ("edit_versions", models.JSONField(default=dict, editable=False)),
                (
                    "email_status",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("pending", "Pending"),
                            ("sent", "Sent"),
                            ("failed", "Failed"),
                        ],
                        default="none",
                        editable=False,
                        max_length=8,
                    ),
                ),
                ("email_error", models.TextField(blank=True, editable=False)),
                ("email_retry_until", models.DateTimeField(editable=False, null=True)),
                ("pdf_sent_at", models.DateTimeField(editable=False, null=True)),
                ("to_print", models.BooleanField(default=False, editable=False)),
                (
                    "assignee",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assigned_orders",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "cancelled_by",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "cause_code",
                    models.ForeignKey(
                        blank=True,
                        limit_choices_to={"list": "cause"},
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="codes.code",
                    ),
                ),
                (
                    "completed_by",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "fault_code",
                    models.ForeignKey(
                        blank=True,
                        limit_choices_to={"list": "fault"},
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="codes.code",
                    ),
                ),
                (
                    "feedback_code",
                    models.ForeignKey(
                        blank=True,
                        limit_choices_to={"list": "feedback"},
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="codes.code",
                    ),
                ),
                (
                    "object",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="orders",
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
                    "plan",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="orders",
                        to="plans.maintenanceplan",
                    ),
                ),
                (
                    "printer",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="orders",
                        to="presets.printerpreset",
                    ),
                ),
                (
                    "recipient_group",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="orders",
                        to="presets.recipientgroup",
                    ),
                ),
                (
                    "started_by",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["organisation", "version", "id"], name="workorder_sync"),
                    models.Index(
                        condition=models.Q(("status__in", ["open", "in_progress"])),
                        fields=["organisation", "due_date", "number"],
                        name="order_unfinished_by_due_date",
                    ),
                    models.Index(
                        fields=["organisation", "received_at", "number"],
                        name="order_by_received_at",
                    ),
                    models.Index(
                        condition=models.Q(("email_status", "pending")),
                        fields=["organisation", "number"],
                        name="order_with_pending_email",
                    ),
                    models.Index(
                        condition=models.Q(("email_retry_until__isnull", False)),
                        fields=["email_retry_until"],
                        name="order_with_email_retry",
                    ),
                    models.Index(
                        fields=["organisation", "due_date"],
                        include=("status", "has_failed_step"),
                        name="order_by_due_date",
                    ),
                    models.Index(
                        fields=["organisation", "completed_at"], name="order_by_completed_at"
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("organisation", "number"), name="order_number_unique"
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("status__in", ["open", "in_progress"])),
                        fields=("plan",),
                        name="order_one_unfinished_per_plan",
                    ),
                ],
            },
        ),
    ]
