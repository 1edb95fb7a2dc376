import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="ErrorReport",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("error_class", models.CharField(max_length=100)),
                ("frames", models.JSONField()),
                ("screen_name", models.CharField(blank=True, max_length=100)),
                ("app_version", models.CharField(max_length=32)),
                ("os_version", models.CharField(max_length=32)),
                ("received_date", models.DateField(default=django.utils.timezone.localdate)),
            ],
        ),
        migrations.CreateModel(
            name="JobRun",
            fields=[
                ("job_name", models.CharField(max_length=32, primary_key=True, serialize=False)),
                ("finished_at", models.DateTimeField()),
            ],
        ),
    ]
