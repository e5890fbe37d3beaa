# Path prefixes whose request bodies may exceed MAX_BODY_BYTES, with their limits in bytes.
LARGE_BODY_PATHS: dict[str, int] = {}
