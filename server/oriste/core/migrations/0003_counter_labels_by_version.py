from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0002_file_deletion_due_at"),
    ]

    operations = [
        migrations.AddField(
            model_name="synccounter",
            name="labels_by_version",
            field=models.JSONField(db_default={}),
        ),
    ]
