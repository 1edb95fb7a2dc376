from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("codes", "0001_initial"),
        ("core", "0002_rate_counter"),
        ("objects", "0001_initial"),
        ("orders", "0004_report_indexes"),
        ("plans", "0002_generation_day_index"),
        ("presets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="workorder",
            name="email_retry_until",
            field=models.DateTimeField(editable=False, null=True),
        ),
        migrations.AddIndex(
            model_name="workorder",
            index=models.Index(
                condition=models.Q(("email_retry_until__isnull", False)),
                fields=["email_retry_until"],
                name="order_with_email_retry",
            ),
        ),
    ]
