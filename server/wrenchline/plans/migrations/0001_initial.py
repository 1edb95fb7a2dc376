import uuid

import django.core.validators
import django.db.models.deletion
import django.db.models.expressions
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
        ("objects", "0001_initial"),
        ("presets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="MaintenancePlan",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                ("title", models.CharField(max_length=120)),
                (
                    "kind",
                    models.CharField(
                        choices=[("inspection", "Inspection"), ("maintenance", "Maintenance")],
                        max_length=16,
                    ),
                ),
                (
                    "interval_value",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(999),
                        ]
                    ),
                ),
                (
                    "interval_unit",
                    models.CharField(
                        choices=[
                            ("day", "Day"),
                            ("week", "Week"),
                            ("month", "Month"),
                            ("year", "Year"),
                        ],
                        max_length=8,
                    ),
                ),
                (
                    "schedule_basis",
                    models.CharField(
                        choices=[("due_date", "Due date"), ("completion_date", "Completion date")],
                        default="due_date",
                        max_length=16,
                    ),
                ),
                ("start_date", models.DateField()),
                (
                    "lead_days",
                    models.PositiveSmallIntegerField(
                        default=0, validators=[django.core.validators.MaxValueValidator(90)]
                    ),
                ),
                ("next_due", models.DateField(editable=False)),
                ("last_generated", models.DateField(editable=False, null=True)),
                ("steps", models.JSONField(default=list)),
                (
                    "output",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("print", "Print"),
                            ("email", "E-mail"),
                            ("both", "Print and e-mail"),
                        ],
                        default="none",
                        max_length=8,
                    ),
                ),
                ("active", models.BooleanField(default=True)),
                ("is_calibration", models.BooleanField(default=False)),
                ("certificate_date", models.DateField(blank=True, null=True)),
                (
                    "default_assignee",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="default_plans",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "object",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="plans",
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
                    "printer",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="plans",
                        to="presets.printerpreset",
                    ),
                ),
                (
                    "recipient_group",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="plans",
                        to="presets.recipientgroup",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["organisation", "version", "id"], name="maintenanceplan_sync"
                    ),
                    models.Index(
                        models.F("organisation"),
                        models.ExpressionWrapper(
                            django.db.models.expressions.CombinedExpression(
                                models.F("next_due"), "-", models.F("lead_days")
                            ),
                            models.DateField(),
                        ),
                        name="plan_by_generation_day",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("interval_value__range", (1, 999))),
                        name="plan_interval_in_range",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("lead_days__lte", 90)), name="plan_lead_days_in_range"
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("is_calibration", True)),
                        fields=("object",),
                        name="plan_one_calibration_per_object",
                    ),
                ],
            },
        ),
    ]
