from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("orders", "0002_search_and_paging")]

    operations = [
        migrations.AddIndex(
            model_name="workorder",
            index=models.Index(
                condition=models.Q(("email_status", "pending")),
                fields=["organisation", "number"],
                name="order_with_pending_email",
            ),
        ),
    ]
