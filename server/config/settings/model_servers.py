TRANSCRIBER_BACKEND = "oriste.providers.transcriber.HttpTranscriber"
LANGUAGE_MODEL_BACKEND = "oriste.providers.language_model.HttpLanguageModel"
