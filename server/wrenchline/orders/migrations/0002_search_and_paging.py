from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("orders", "0001_initial")]

    operations = [
        UnaccentExtension(),
        migrations.AddIndex(
            model_name="workorder",
            index=models.Index(
                fields=["organisation", "received_at", "number"], name="order_by_received_at"
            ),
        ),
    ]
