"""Deliver the call records and recordings in Asterisk's spool directory to the Oriste server.

The dialplan writes <id>.record (form-encoded) and, for a dialled call, <id>.caller.wav and <id>.callee.wav.
A call's files are deleted only after the server has accepted them.
"""

import logging
import os
import time
from contextlib import ExitStack
from pathlib import Path
from urllib.parse import parse_qsl

import httpx

POLL_INTERVAL_SEC = 1
RETRY_INTERVAL_SEC = 5
REQUEST_TIMEOUT_SEC = 120
# A live call writes nothing while it rings or is on hold; this exceeds rtp_timeout_hold in pjsip.conf.
ABANDONED_AFTER_SEC = 5 * 60
# The server will never accept a record that it has refused with one of these.
PERMANENT_REFUSAL_STATUSES = {httpx.codes.BAD_REQUEST, httpx.codes.REQUEST_ENTITY_TOO_LARGE}

logger = logging.getLogger("uploader")


def find_audio_paths(record_path: Path) -> dict[str, Path]:
    paths = {f"{party}_audio": record_path.with_suffix(f".{party}.wav") for party in ("caller", "callee")}
    return {field: path for field, path in paths.items() if path.exists()}


def read_finished_record(record_path: Path, audio_paths: list[Path]) -> dict[str, str] | None:
    """Return the record's fields, or None while the call is in progress."""
    fields = dict(parse_qsl(record_path.read_text(errors="replace"), keep_blank_values=True))
    if "ended_at" in fields:
        return fields
    modified_at = max(path.stat().st_mtime for path in [record_path, *audio_paths])
    if time.time() - modified_at < ABANDONED_AFTER_SEC:
        return None
    # Asterisk stopped before its hangup handler ran, so the last write marks the end of the call.
    return {**fields, "ended_at": str(int(modified_at)), "dial_status": "INTERRUPTED"}


def upload_call(client: httpx.Client, record_path: Path) -> None:
    """Upload one call if it has ended. Raise httpx.HTTPError if the upload must be retried."""
    fields = read_finished_record(record_path, list(find_audio_paths(record_path).values()))
    if fields is None:
        return
    audio_paths = find_audio_paths(record_path)
    with ExitStack() as stack:
        files = {field: stack.enter_context(path.open("rb")) for field, path in audio_paths.items()}
        response = client.post("/callbacks/calls/ended", data=fields, files=files)

    call_paths = [*audio_paths.values(), record_path]
    if response.status_code in PERMANENT_REFUSAL_STATUSES:
        rejected_directory = record_path.parent / "rejected"
        rejected_directory.mkdir(exist_ok=True)
        for path in call_paths:
            path.rename(rejected_directory / path.name)
        logger.error("Moved %s to %s: %d %s", record_path.name, rejected_directory, response.status_code, response.text)
        return
    response.raise_for_status()
    for path in call_paths:
        path.unlink()


def upload_calls(client: httpx.Client, spool_directory: Path) -> bool:
    """Upload every ended call, oldest first. Return whether no upload failed."""
    is_successful = True
    for record_path in sorted(spool_directory.glob("*.record")):
        try:
            upload_call(client, record_path)
        except httpx.HTTPError as error:
            logger.warning("Upload of %s failed and will be retried: %s", record_path.name, error)
            is_successful = False
    return is_successful


def main() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(message)s")
    spool_directory = Path(os.environ["SPOOL_DIRECTORY"])
    credentials = ("asterisk", os.environ["ASTERISK_CALLBACK_SECRET"])
    with httpx.Client(base_url=os.environ["SERVER_URL"], auth=credentials, timeout=REQUEST_TIMEOUT_SEC) as client:
        while True:
            time.sleep(POLL_INTERVAL_SEC if upload_calls(client, spool_directory) else RETRY_INTERVAL_SEC)


if __name__ == "__main__":
    main()
