import uuid

import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Code",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0, editable=False)),
                (
                    "list",
                    models.CharField(
                        choices=[("cause", "Cause"), ("fault", "Fault"), ("feedback", "Feedback")],
                        max_length=16,
                    ),
                ),
                ("code", models.CharField(max_length=20)),
                ("text", models.CharField(max_length=120)),
                ("active", models.BooleanField(default=True)),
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
                    models.Index(fields=["organisation", "version", "id"], name="code_sync")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        models.F("organisation"),
                        models.F("list"),
                        django.db.models.functions.text.Lower("code"),
                        name="code_unique",
                    )
                ],
            },
        ),
    ]
