import uuid

import django.db.models.deletion
from django.contrib.postgres.operations import CreateCollation
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
    ]

    operations = [
        # Sorts M2 before M10.
        CreateCollation("natural_order", provider="icu", locale="und-u-kn-true"),
        migrations.CreateModel(
            name="ReportTemplate",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                ("name", models.CharField(max_length=120)),
                (
                    "source",
                    models.CharField(
                        choices=[
                            ("objects", "Objects"),
                            ("orders", "Orders"),
                            ("events", "Events"),
                            ("resources", "Resources"),
                        ],
                        max_length=16,
                    ),
                ),
                ("columns", models.JSONField(default=list)),
                ("filter", models.JSONField(default=dict)),
                ("group_by", models.CharField(max_length=64, null=True)),
                ("sort", models.JSONField(null=True)),
                ("date_range", models.JSONField(null=True)),
                (
                    "chart",
                    models.CharField(
                        choices=[("none", "None"), ("bar", "Bar"), ("line", "Line")],
                        default="none",
                        max_length=8,
                    ),
                ),
                ("chart_column", models.CharField(max_length=64, null=True)),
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
                "indexes": [
                    models.Index(
                        fields=["organisation", "version", "id"], name="reporttemplate_sync"
                    )
                ],
            },
        ),
    ]
