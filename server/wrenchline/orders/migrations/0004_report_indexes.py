from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("codes", "0001_initial"),
        ("core", "0002_rate_counter"),
        ("objects", "0001_initial"),
        ("orders", "0003_pending_email_index"),
        ("plans", "0002_generation_day_index"),
        ("presets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="workorder",
            index=models.Index(
                fields=["organisation", "due_date"],
                include=("status", "has_failed_step"),
                name="order_by_due_date",
            ),
        ),
        migrations.AddIndex(
            model_name="workorder",
            index=models.Index(
                fields=["organisation", "completed_at"], name="order_by_completed_at"
            ),
        ),
    ]
