"""Runs the server as an operator would: the example environment, and a copy of the code without dev/."""

import os
import secrets
import shutil
import signal
import socket
import subprocess
import sys
import time
from pathlib import Path
from urllib.parse import urlsplit

import environ
import httpx

from config.environment import env

SERVER_DIRECTORY = Path(__file__).parents[1]


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate, poll_sec=0.1, timeout_sec=90):
    deadline = time.monotonic() + timeout_sec
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"{predicate} stayed false for {timeout_sec} s."
        time.sleep(poll_sec)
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
    def __init__(self, directory, database_name):
        self.directory = directory / "server"
        self.directory.mkdir()
        shutil.copy(SERVER_DIRECTORY / "manage.py", self.directory)
        for package in ("config", "oriste"):
            shutil.copytree(
                SERVER_DIRECTORY / package, self.directory / package, ignore=shutil.ignore_patterns("tests")
            )
        self.processes = []
        self.redis_port = get_free_port()
        self.environment = {
            "PATH": os.environ["PATH"],
            **read_example_environment(),
            "PUBLIC_URL": "https://127.0.0.1",
            "DATABASE_URL": get_database_url(database_name),
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}",
            "MEDIA_ROOT": str(directory / "media"),
        }

    def run_command(self, *arguments):
        command = [sys.executable, "manage.py", *arguments]
        return subprocess.run(command, cwd=self.directory, env=self.environment, capture_output=True, text=True)

    def start_process(self, *command, **options):
        process = subprocess.Popen(command, cwd=self.directory, env=self.environment, start_new_session=True, **options)
        self.processes.append(process)
        return process

    def start_web(self):
        port = get_free_port()
        options = ["--port", str(port), "--log-level", "warning"]
        process = self.start_process(sys.executable, "-m", "uvicorn", "config.asgi:application", *options)
        wait_until(lambda: is_listening(port))
        return WebProcess(process, port)

    def start_worker(self, queues="default,summaries", concurrency=2):
        options = ["--queues", queues, "--concurrency", str(concurrency), "--hostname", secrets.token_hex(4)]
        return self.start_process(sys.executable, "-m", "celery", "-A", "config", "--quiet", "worker", *options)

    def start_scheduler(self):
        return self.start_process(sys.executable, "-m", "celery", "-A", "config", "--quiet", "beat")

    def start_redis(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""]
        process = self.start_process("redis-server", *options, stdout=subprocess.DEVNULL)
        wait_until(lambda: is_listening(self.redis_port))
        return process

    def kill_processes(self):
        for process in reversed(self.processes):
            kill_process(process)


class WebProcess:
    def __init__(self, process, port):
        self.process = process
        self.port = port
        # The idle timeout is below uvicorn's 5 s, so that no request meets a closing connection.
        limits = httpx.Limits(keepalive_expiry=2)
        self.client = httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, limits=limits)

    def request(self, method, path, *, token=None, headers=None, **options):
        """Calls the server as the reverse proxy does."""
        authorization = {"Authorization": f"Bearer {token}"} if token else {}
        all_headers = {"X-Forwarded-Proto": "https", **authorization, **(headers or {})}
        return self.client.request(method, path, headers=all_headers, **options)


def kill_process(process):
    """Sends SIGKILL to `process` and its children."""
    if process.poll() is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0
