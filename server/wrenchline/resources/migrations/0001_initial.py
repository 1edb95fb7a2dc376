import uuid

import django.core.validators
import django.db.models.deletion
import django.db.models.functions.comparison
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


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
            name="Resource",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                (
                    "parent_type",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Case(
                            models.When(event__isnull=False, then=models.Value("event")),
                            default=models.Value("work_order"),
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
                            "event", "work_order", output_field=models.UUIDField()
                        ),
                        output_field=models.UUIDField(),
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("time", "Staff time"),
                            ("part", "Spare part"),
                            ("measurement", "Measurement"),
                            ("tool", "Tool"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "minutes",
                    models.PositiveSmallIntegerField(
                        blank=True,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(1440),
                        ],
                    ),
                ),
                ("part_name", models.CharField(blank=True, max_length=120)),
                ("part_no", models.CharField(blank=True, max_length=120)),
                (
                    "quantity",
                    models.DecimalField(blank=True, decimal_places=6, max_digits=18, null=True),
                ),
                ("unit", models.CharField(blank=True, max_length=20)),
                ("measurement_name", models.CharField(blank=True, max_length=500)),
                (
                    "measured_value",
                    models.DecimalField(blank=True, decimal_places=6, max_digits=18, null=True),
                ),
                (
                    "lower_limit",
                    models.DecimalField(blank=True, decimal_places=6, max_digits=18, null=True),
                ),
                (
                    "upper_limit",
                    models.DecimalField(blank=True, decimal_places=6, max_digits=18, null=True),
                ),
                ("out_of_limit", models.BooleanField(default=False, editable=False)),
                ("step_id", models.UUIDField(blank=True, null=True)),
                (
                    "tool_calibration_state",
                    models.CharField(
                        choices=[
                            ("not_required", "Not required"),
                            ("never", "Never calibrated"),
                            ("valid", "Calibrated"),
                            ("overdue", "Calibration overdue"),
                            ("failed", "Failed calibration"),
                        ],
                        default="not_required",
                        editable=False,
                        max_length=16,
                    ),
                ),
                ("recorded_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "received_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("is_late_entry", models.BooleanField(default=False, editable=False)),
                ("last_editor_id", models.UUIDField(editable=False, null=True)),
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
                        related_name="resources",
                        to="events.event",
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
                    "person",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "tool_object",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="tool_uses",
                        to="objects.maintenanceobject",
                    ),
                ),
                (
                    "work_order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="resources",
                        to="orders.workorder",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["organisation", "version", "id"], name="resource_sync")
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("event__isnull", True), ("work_order__isnull", False)),
                            models.Q(("event__isnull", False), ("work_order__isnull", True)),
                            _connector="OR",
                        ),
                        name="resource_has_one_parent",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("minutes__range", (1, 1440))),
                        name="resource_minutes_in_range",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("quantity__gt", 0)), name="resource_quantity_positive"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("lower_limit__lte", models.F("upper_limit"))),
                        name="resource_limits_ordered",
                    ),
                ],
            },
        ),
    ]
