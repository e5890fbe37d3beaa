"""Upgrades a database that holds the demo account from the schema of the first release."""

import pytest
from django.core.management import call_command

from oriste.clients.models import ItemPreview
from oriste.sync.tests.phone_cache import PhoneCache

pytestmark = pytest.mark.django_db(transaction=True)

RELEASED_MIGRATIONS = {"core": "0002", "clients": "0003"}


def revert_to_released_schema():
    for app_label, migration_name in RELEASED_MIGRATIONS.items():
        call_command("migrate", app_label, migration_name, verbosity=0)


def upgrade_from_released_schema():
    revert_to_released_schema()
    call_command("migrate", verbosity=0)


def test_upgrade_keeps_every_preview(demo_api):
    previews = list(ItemPreview.objects.order_by("id").values())

    upgrade_from_released_schema()

    assert previews
    assert list(ItemPreview.objects.order_by("id").values()) == previews


def test_upgrade_keeps_one_of_two_previews_with_the_same_item_id(demo_api):
    values = ItemPreview.objects.values("client_id", "item_id", "occurred_at", "kind").earliest("id")
    preview_count = ItemPreview.objects.count()
    revert_to_released_schema()
    ItemPreview.objects.create(**values)

    call_command("migrate", verbosity=0)

    assert ItemPreview.objects.count() == preview_count


def test_change_made_before_the_upgrade_is_pulled_after_it(demo_api):
    cache = PhoneCache(demo_api)
    cache.pull_all()
    task_id = demo_api.post("/tasks", {"title": "Κλήση"}).json()["id"]

    upgrade_from_released_schema()

    assert [task["id"] for task in cache.pull_page()["tasks"]] == [task_id]
