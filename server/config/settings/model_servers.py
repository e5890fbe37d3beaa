from django.core.exceptions import ImproperlyConfigured

from config.environment import env

TRANSCRIBER_BACKEND = "oriste.providers.transcriber.HttpTranscriber"
TRANSCRIPTION_URL: str = env.str("TRANSCRIPTION_URL")
TRANSCRIPTION_MODEL: str = env.str("TRANSCRIPTION_MODEL")
TRANSCRIPTION_API_KEY: str = env.str("TRANSCRIPTION_API_KEY", default="")

LANGUAGE_MODEL_BACKEND = "oriste.providers.language_model.HttpLanguageModel"
LANGUAGE_MODEL_URL: str = env.str("LANGUAGE_MODEL_URL")
LANGUAGE_MODEL_NAME: str = env.str("LANGUAGE_MODEL_NAME")
LANGUAGE_MODEL_API_KEY: str = env.str("LANGUAGE_MODEL_API_KEY", default="")
LANGUAGE_MODEL_INPUT_LIMIT: int = env.int("LANGUAGE_MODEL_INPUT_LIMIT", default=6000)

if LANGUAGE_MODEL_INPUT_LIMIT < 2000:
    raise ImproperlyConfigured(f"LANGUAGE_MODEL_INPUT_LIMIT must be 2000 or more, not {LANGUAGE_MODEL_INPUT_LIMIT}.")
