import uuid

import django.db.models.deletion
import django.db.models.functions.text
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
            name="SavedSelection",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                ("name", models.CharField(max_length=120)),
                ("filter", models.JSONField()),
                (
                    "sort",
                    models.CharField(
                        choices=[
                            ("name", "name"),
                            ("-name", "-name"),
                            ("code", "code"),
                            ("-code", "-code"),
                            ("type", "type"),
                            ("-type", "-type"),
                            ("nextDue", "nextDue"),
                            ("-nextDue", "-nextDue"),
                            ("lastEvent", "lastEvent"),
                            ("-lastEvent", "-lastEvent"),
                        ],
                        default="name",
                        max_length=16,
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
                    "user",
                    models.ForeignKey(
                        editable=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["organisation", "version", "id"], name="savedselection_sync"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        models.F("user"),
                        django.db.models.functions.text.Lower("name"),
                        name="selection_name_unique",
                    )
                ],
            },
        ),
    ]
