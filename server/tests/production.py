"""Runs the server as an operator would: the example environment, and a copy of the code without dev/."""

import os
import secrets
import shutil
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import environ
import httpx
from django.db import connection

from config.environment import env

SERVER_DIRECTORY = Path(__file__).parents[1]


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"{predicate} stayed false for {timeout_seconds} s."
        time.sleep(0.1)
    return result


def get_database_url(name):
    url = urlsplit(env.str("DATABASE_URL"))
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}"


def read_example_environment():
    """Returns deploy/server/oriste.env, with a random value for each variable that the operator must fill in."""

    class ExampleEnvironment(environ.Env):
        ENVIRON = {}

    ExampleEnvironment.read_env(SERVER_DIRECTORY.parent / "deploy/server/oriste.env")
    return {name: value or secrets.token_hex(32) for name, value in ExampleEnvironment.ENVIRON.items()}


class Installation:
    def __init__(self, directory):
        self.directory = directory / "server"
        self.directory.mkdir()
        shutil.copy(SERVER_DIRECTORY / "manage.py", self.directory)
        for package in ("config", "oriste"):
            shutil.copytree(
                SERVER_DIRECTORY / package, self.directory / package, ignore=shutil.ignore_patterns("tests")
            )
        self.environment = {
            "PATH": os.environ["PATH"],
            **read_example_environment(),
            "PUBLIC_URL": "https://127.0.0.1",
            "DATABASE_URL": get_database_url(connection.settings_dict["NAME"]),
            "REDIS_URL": env.str("REDIS_URL"),
            "MEDIA_ROOT": str(directory / "media"),
        }

    def run_command(self, *arguments):
        command = [sys.executable, "manage.py", *arguments]
        return subprocess.run(command, cwd=self.directory, env=self.environment, capture_output=True, text=True)

    def start_module(self, *arguments):
        return subprocess.Popen([sys.executable, "-m", *arguments], cwd=self.directory, env=self.environment)

    @contextmanager
    def serve(self):
        """Starts a web process and yields a client that calls it as the reverse proxy does."""
        port = get_free_port()
        process = self.start_module("uvicorn", "config.asgi:application", "--port", str(port), "--log-level", "warning")
        client = httpx.Client(base_url=f"http://127.0.0.1:{port}", headers={"X-Forwarded-Proto": "https"}, timeout=60)
        try:
            wait_until(lambda: is_listening(port))
            yield client
        finally:
            client.close()
            process.terminate()
            process.wait()


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0
