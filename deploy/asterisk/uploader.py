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

POLL_INTERVAL_SEC = 0.2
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


def read_record(record_path: Path) -> dict[str, str]:
    """Returns the record's fields, which lack ended_at while the call is in progress."""
    fields = dict(parse_qsl(record_path.read_text(errors="replace"), keep_blank_values=True))
    modified_at = max(path.stat().st_mtime for path in [record_path, *find_audio_paths(record_path).values()])
    if "ended_at" in fields or time.time() - modified_at < ABANDONED_AFTER_SEC:
        return fields
    # Asterisk stopped before its hangup handler ran, so the last write marks the end of the call.
    return {**fields, "ended_at": str(int(modified_at)), "dial_status": "INTERRUPTED"}


def report_talk_start(client: httpx.Client, record_path: Path, fields: dict[str, str]) -> None:
    """Repeats the dialplan's callback once. If that one was lost, the server would end the live call as stuck."""
    marker_path = record_path.with_suffix(".reported")
    if not marker_path.exists():
        client.post("/callbacks/calls/answered", data=fields).raise_for_status()
        marker_path.touch()


def upload_ended_call(client: httpx.Client, record_path: Path, fields: dict[str, str]) -> None:
    record_path.with_suffix(".reported").unlink(missing_ok=True)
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
    """Reports every call, oldest first. Returns whether no request failed."""
    is_successful = True
    for record_path in sorted(spool_directory.glob("*.record")):
        fields = read_record(record_path)
        try:
            if "ended_at" in fields:
                upload_ended_call(client, record_path, fields)
            elif "answered_at" in fields:
                report_talk_start(client, record_path, fields)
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
