"""A local HTTP server that answers for both models, reached through the production backends."""

import json

from werkzeug import Response

SUMMARY_REPLY = {"summary": "Στάζει ο θερμοσίφωνας.", "next_steps": ["Στείλε προσφορά"]}


class ModelServers:
    """`transcribe(wav)` returns segments and `complete(data)` the model's JSON. Either returns None for a 500."""

    def __init__(self, httpserver, settings):
        self.transcribe = lambda wav: [{"start": 0, "end": 1, "text": "Καλημέρα"}]
        self.complete = lambda data: SUMMARY_REPLY
        self.wav_sizes = []
        self.instructions = []
        self.prompt_data = []
        settings.TRANSCRIBER_BACKEND = "oriste.providers.transcriber.HttpTranscriber"
        settings.LANGUAGE_MODEL_BACKEND = "oriste.providers.language_model.HttpLanguageModel"
        settings.TRANSCRIPTION_URL = httpserver.url_for("/inference")
        settings.LANGUAGE_MODEL_URL = httpserver.url_for("/chat")
        httpserver.expect_request("/inference").respond_with_handler(self.handle_transcription)
        httpserver.expect_request("/chat").respond_with_handler(self.handle_completion)

    def handle_transcription(self, request):
        wav = request.files["file"].read()
        self.wav_sizes.append(len(wav))
        segments = self.transcribe(wav)
        return Response(status=500) if segments is None else Response(json.dumps({"segments": segments}))

    def handle_completion(self, request):
        instructions, data = (message["content"] for message in request.json["messages"])
        self.instructions.append(instructions)
        self.prompt_data.append(data)
        reply = self.complete(data)
        choice = {"finish_reason": "stop", "message": {"content": json.dumps(reply)}}
        return Response(status=500) if reply is None else Response(json.dumps({"choices": [choice]}))
