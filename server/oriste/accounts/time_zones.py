import zoneinfo
from functools import cache
from pathlib import Path

from django.core.exceptions import ImproperlyConfigured


@cache
def get_time_zone_names() -> set[str]:
    """Returns UTC and the names in IANA's zone.tab. It omits aliases such as US/Eastern, which iOS rejects."""
    for directory in zoneinfo.TZPATH:
        path = Path(directory, "zone.tab")
        if path.exists():
            lines = path.read_text(encoding="utf-8").splitlines()
            return {"UTC", *(line.split("\t")[2] for line in lines if not line.startswith("#"))}
    raise ImproperlyConfigured(f"No directory of zoneinfo.TZPATH {zoneinfo.TZPATH} holds zone.tab.")
