from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("clients", "0003_item_preview"),
    ]

    operations = [
        migrations.AlterField(
            model_name="itempreview",
            name="item_id",
            field=models.UUIDField(),
        ),
        migrations.AddConstraint(
            model_name="itempreview",
            constraint=models.UniqueConstraint(fields=("item_id", "client"), name="item_preview_unique"),
        ),
    ]
