from config.environment import env

ASTERISK_WEBSOCKET_URL = env.str("ASTERISK_WEBSOCKET_URL")
ASTERISK_CALLBACK_SECRET = env.str("ASTERISK_CALLBACK_SECRET")

STUN_URLS: list[str] = env.list("STUN_URLS", default=[])
TURN_URLS: list[str] = env.list("TURN_URLS", default=[])
TURN_SECRET = env.str("TURN_SECRET") if TURN_URLS else ""

CALL_CONCURRENCY_LIMIT: int = env.int("CALL_CONCURRENCY_LIMIT", default=3)
CALL_DAILY_MINUTE_LIMIT: int = env.int("CALL_DAILY_MINUTE_LIMIT", default=600)

# Path prefixes whose request bodies may exceed MAX_BODY_BYTES, with their limits in bytes.
# The two WAV files of a two-hour call take 230 MB.
LARGE_BODY_PATHS: dict[str, int] = {"/callbacks/calls/ended": 256 * 1024 * 1024}
