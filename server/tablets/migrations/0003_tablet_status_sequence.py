from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("tablets", "0002_removed_tablet")]

    operations = [
        migrations.AddField(
            model_name="tablet",
            name="status_sequence",
            field=models.BigIntegerField(db_default=0, default=0),
        ),
    ]
