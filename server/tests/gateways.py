"""One local HTTP server that answers for Kannel, the push gateway and both model servers."""

import json
from collections import defaultdict
from threading import Event

from pytest_httpserver import HTTPServer
from werkzeug import Response

# Valid both as a call summary and as a reply suggestion.
COMPLETION = {"summary": "Στάζει ο θερμοσίφωνας.", "next_steps": ["Στείλε προσφορά"], "text": "Έρχομαι."}

REPLIES = {
    "KANNEL_URL": "0: Accepted for delivery",
    "PUSH_GATEWAY_URL": json.dumps({"success": "ok"}),
    "TRANSCRIPTION_URL": json.dumps({"segments": [{"start": 0, "end": 1, "text": "Καλημέρα"}]}),
    "LANGUAGE_MODEL_URL": json.dumps(
        {"choices": [{"finish_reason": "stop", "message": {"content": json.dumps(COMPLETION)}}]}
    ),
}


class Gateways:
    """Each gateway is named after its environment variable. A request to one in `stalled_names` hangs."""

    def __init__(self):
        self.bodies = defaultdict(list)
        self.stalled_names = set()
        self.is_stopping = Event()
        self.server = HTTPServer(host="127.0.0.1", threaded=True)
        for name in REPLIES:
            self.server.expect_request(f"/{name}").respond_with_handler(self.handle_request)
        self.server.start()
        self.environment = {name: self.server.url_for(f"/{name}") for name in REPLIES}

    def handle_request(self, request):
        name = request.path.strip("/")
        self.bodies[name].append(request.get_data())
        if name in self.stalled_names:
            self.is_stopping.wait()
        return Response(REPLIES[name])

    def get_sms_texts(self):
        return [body.decode() for body in self.bodies["KANNEL_URL"]]

    def stop(self):
        self.is_stopping.set()
        self.server.stop()
