import django.db.models.expressions
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("plans", "0001_initial")]

    operations = [
        migrations.AddIndex(
            model_name="maintenanceplan",
            index=models.Index(
                models.F("organisation"),
                models.ExpressionWrapper(
                    django.db.models.expressions.CombinedExpression(
                        models.F("next_due"), "-", models.F("lead_days")
                    ),
                    models.DateField(),
                ),
                name="plan_by_generation_day",
            ),
        ),
    ]
