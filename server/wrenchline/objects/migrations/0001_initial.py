import uuid

import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="MaintenanceObject",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                ("code", models.CharField(max_length=20)),
                ("name", models.CharField(max_length=120)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("site", "Site"),
                            ("building", "Building"),
                            ("plant", "Plant"),
                            ("assembly", "Assembly"),
                            ("machine", "Machine"),
                            ("tool", "Tool"),
                            ("measuring_instrument", "Measuring instrument"),
                            ("other", "Other"),
                        ],
                        max_length=24,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("out_of_service", "Out of service"),
                            ("retired", "Retired"),
                        ],
                        default="active",
                        max_length=16,
                    ),
                ),
                ("manufacturer", models.CharField(blank=True, max_length=120)),
                ("serial_no", models.CharField(blank=True, max_length=120)),
                ("notes", models.TextField(blank=True, max_length=4000)),
                ("nav_x", models.FloatField(blank=True, null=True)),
                ("nav_y", models.FloatField(blank=True, null=True)),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "updated_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("last_event_at", models.DateTimeField(editable=False, null=True)),
                (
                    "calibration_result",
                    models.CharField(
                        choices=[
                            ("not_required", "Not required"),
                            ("never", "Never calibrated"),
                            ("passed", "Passed"),
                            ("failed", "Failed"),
                        ],
                        default="not_required",
                        editable=False,
                        max_length=16,
                    ),
                ),
                ("calibrated_until", models.DateField(editable=False, null=True)),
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
                    "parent",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="children",
                        to="objects.maintenanceobject",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ObjectChange",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("move", "Move"),
                            ("status", "Status"),
                            ("plan_schedule", "Plan schedule"),
                        ],
                        max_length=16,
                    ),
                ),
                ("plan_title", models.CharField(blank=True, max_length=120)),
                ("old_value", models.TextField(blank=True)),
                ("new_value", models.TextField(blank=True)),
                ("changed_at", models.DateTimeField()),
                (
                    "changed_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "object",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="changes",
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
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="maintenanceobject",
            index=models.Index(
                fields=["organisation", "version", "id"], name="maintenanceobject_sync"
            ),
        ),
        migrations.AddConstraint(
            model_name="maintenanceobject",
            constraint=models.UniqueConstraint(
                models.F("organisation"),
                django.db.models.functions.text.Lower("code"),
                name="object_code_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="maintenanceobject",
            constraint=models.CheckConstraint(
                condition=models.Q(("parent", models.F("id")), _negated=True),
                name="object_is_not_own_parent",
            ),
        ),
        migrations.AddIndex(
            model_name="objectchange",
            index=models.Index(fields=["organisation", "version", "id"], name="objectchange_sync"),
        ),
    ]
