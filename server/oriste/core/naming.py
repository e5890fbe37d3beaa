import re
from functools import lru_cache


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)
