import os
from pathlib import Path

import environ

from config.environment import env

DEV_DIRECTORY = Path(__file__).parent

# Maps the production variable that selects a real backend to the setting and the stand-in used without it.
STAND_INS = {
    "EMAIL_URL": ("EMAIL_BACKEND", "dev.providers.mail.RecordingEmailBackend"),
    "PUSH_GATEWAY_URL": ("PUSH_BACKEND", "dev.providers.push.RecordingPushBackend"),
    "KANNEL_URL": ("SMS_BACKEND", "dev.providers.sms.RecordingSmsBackend"),
    "TRANSCRIPTION_URL": ("TRANSCRIBER_BACKEND", "dev.providers.transcriber.CannedTranscriber"),
    "LANGUAGE_MODEL_URL": ("LANGUAGE_MODEL_BACKEND", "dev.providers.language_model.CannedLanguageModel"),
}


class DefaultEnvironment(environ.Env):  # type: ignore[misc]
    ENVIRON = {"MEDIA_ROOT": str(DEV_DIRECTORY.parent / "var" / "media")}


def apply_default_environment() -> None:
    """Makes the settings read dev/env/*.env for unset variables. `os.environ` stays unchanged."""
    for path in DEV_DIRECTORY.glob("env/*.env"):
        DefaultEnvironment.read_env(path)
    env.ENVIRON = {**DefaultEnvironment.ENVIRON, **os.environ}


def get_stand_in_settings() -> dict[str, str]:
    return dict(stand_in for variable, stand_in in STAND_INS.items() if variable not in os.environ)
