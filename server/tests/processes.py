"""Real server processes on loopback, started from the production entries."""

import json
import os
import socket
import subprocess
import sys
import time
from pathlib import Path

import httpx
import psutil
from redis import Redis, RedisError

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 60


def wait_until(get_value):
    """Poll get_value until it returns a true value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"Timed out after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)
    return value


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


class Process:
    """Runs for the duration of a `with` block. Its output is appended to log_path."""

    def __init__(self, command, log_path, environment=None):
        self.command = command
        self.log_path = log_path
        self.environment = {"PATH": os.environ["PATH"], **(environment or {})}
        self.environment |= {name: value for name, value in os.environ.items() if name[:2] == "PG"}

    def __enter__(self):
        self.start()
        try:
            wait_until(self.is_ready)
        except AssertionError:
            self.stop()
            raise
        return self

    def __exit__(self, *_exception):
        self.stop()

    def is_ready(self):
        return True

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    def stop(self):
        self.process.terminate()
        return self.process.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()

    def read_log_records(self):
        return [json.loads(line) for line in self.read_log().splitlines()]


class RedisServer(Process):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--dir", directory]
        super().__init__(["redis-server", *options], directory / "redis.log")

    def is_ready(self):
        try:
            return Redis.from_url(self.url).ping()
        except RedisError:
            return False


class WebServer(Process):
    def __init__(self, directory, environment, worker_count=1):
        address = f"127.0.0.1:{find_free_port()}"
        self.url = f"http://{address}"
        command = [sys.executable, "-m", "gunicorn", "hessa.wsgi:app", "--bind", address]
        command += ["--log-config-json", "hessa/logging.json", "--workers", str(worker_count)]
        super().__init__(command, directory / "web.log", environment)

    def is_ready(self):
        assert self.process.poll() is None, self.read_log()
        try:
            return httpx.get(f"{self.url}/health/ready").is_success
        except httpx.TransportError:
            return False

    def create_client(self, token):
        headers = {"Authorization": f"Bearer {token}"}
        return httpx.Client(base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS)

    def find_worker_pid(self, client_port):
        for worker in psutil.Process(self.process.pid).children():
            remote_addresses = [connection.raddr for connection in worker.net_connections()]
            if ("127.0.0.1", client_port) in remote_addresses:
                return worker.pid
        return None


def build_celery_process(directory, environment, *arguments):
    command = [sys.executable, "-m", "celery", "--quiet", "-A", "hessa.worker", *arguments]
    return Process(command, directory / f"{arguments[0]}.log", environment)


def build_environment(settings, apns_server, **overrides):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "APNS_URL": apns_server.url,
        "APNS_KEY_PATH": str(apns_server.key_path),
        "APNS_KEY_ID": "KEY1234567",
        "APNS_TEAM_ID": "TEAM123456",
        "APNS_TOPIC": "app.hessa.test",
        **overrides,
    }
