from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("codes", "0001_initial"),
        ("core", "0002_rate_counter"),
        ("events", "0002_report_indexes"),
        ("objects", "0001_initial"),
        ("orders", "0004_report_indexes"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="event",
            index=models.Index(fields=["organisation", "received_at"], name="event_by_received_at"),
        ),
    ]
