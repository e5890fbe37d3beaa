from oriste.core.collections import COLLECTIONS


class PhoneCache:
    """Applies sync pages as the app does."""

    def __init__(self, api):
        self.api = api
        self.cursor = ""
        self.rows = {}

    def pull_page(self):
        page = self.api.get("/sync", {"cursor": self.cursor}).json()
        if page["reset"]:
            self.rows.clear()
        for collection in COLLECTIONS:
            self.rows.update({(collection.name, row["id"]): row for row in page[collection.name]})
        for tombstone in page["tombstones"]:
            self.rows.pop((tombstone["collection"], tombstone["id"]), None)
        self.cursor = page["cursor"]
        return page

    def pull_all(self):
        while self.pull_page()["hasMore"]:
            pass
        return self.rows
