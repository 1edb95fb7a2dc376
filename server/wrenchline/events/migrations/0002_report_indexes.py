from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("codes", "0001_initial"),
        ("core", "0002_rate_counter"),
        ("events", "0001_initial"),
        ("objects", "0001_initial"),
        ("orders", "0002_search_and_paging"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="event",
            index=models.Index(fields=["organisation", "occurred_at"], name="event_by_occurred_at"),
        ),
    ]
