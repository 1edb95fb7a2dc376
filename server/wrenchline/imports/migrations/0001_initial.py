import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ImportUpload",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[("objects", "Objects"), ("plans", "Plans")], max_length=16
                    ),
                ),
                ("sheets_file", models.FileField(upload_to="imports")),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("committed_options", models.JSONField(null=True)),
                ("committed_result", models.JSONField(null=True)),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="core.organisation",
                    ),
                ),
            ],
        ),
    ]
