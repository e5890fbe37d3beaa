import django.db.models.deletion
from django.db import migrations, models

# A merge of two threads whose items share an ID left two previews for it.
DELETE_DUPLICATE_PREVIEWS = """
    DELETE FROM clients_itempreview AS duplicate
    USING clients_itempreview AS original
    WHERE original.item_id = duplicate.item_id AND original.client_id = duplicate.client_id
        AND original.id < duplicate.id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("clients", "0003_item_preview"),
    ]

    operations = [
        migrations.RunSQL(DELETE_DUPLICATE_PREVIEWS, reverse_sql=migrations.RunSQL.noop),
        migrations.AlterField(
            model_name="itempreview",
            name="client",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="item_previews",
                to="clients.client",
            ),
        ),
        migrations.AlterField(
            model_name="itempreview",
            name="item_id",
            field=models.UUIDField(),
        ),
        migrations.AddIndex(
            model_name="itempreview",
            index=models.Index(fields=["client", "occurred_at"], name="clients_ite_client__e6973c_idx"),
        ),
        migrations.AddConstraint(
            model_name="itempreview",
            constraint=models.UniqueConstraint(fields=("item_id", "client"), name="item_preview_unique"),
        ),
    ]
