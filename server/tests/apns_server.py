"""A local HTTP/2 server in the role of APNs."""

import asyncio
import json
import socket
import threading
from contextlib import contextmanager
from types import SimpleNamespace

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from hypercorn.asyncio import serve
from hypercorn.config import Config


class ApnsApplication:
    """Records each request. Answers with the (status, reason) pairs in `errors`, then with 200."""

    def __init__(self, url, key_path):
        self.url = url
        self.key_path = key_path
        signing_key = ec.generate_private_key(ec.SECP256R1())
        self.public_key = signing_key.public_key()
        key_path.write_bytes(
            signing_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        )
        self.requests = []
        self.errors = []

    async def __call__(self, scope, receive, send):
        if scope["type"] != "http":
            return
        body = b""
        while True:
            event = await receive()
            body += event.get("body", b"")
            if not event.get("more_body"):
                break
        self.requests.append(
            SimpleNamespace(
                http_version=scope["http_version"],
                client_address=scope["client"],
                path=scope["path"],
                headers={name.decode(): value.decode() for name, value in scope["headers"]},
                body=body,
                payload=json.loads(body),
            )
        )
        status, reason = self.errors.pop(0) if self.errors else (200, None)
        response_body = json.dumps({"reason": reason}).encode() if reason else b""
        await send({"type": "http.response.start", "status": status})
        await send({"type": "http.response.body", "body": response_body})


@contextmanager
def run_apns_server(directory):
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    application = ApnsApplication(url, directory / "AuthKey.p8")
    config = Config.from_mapping(
        bind=f"fd://{listener.detach()}", errorlog=None, graceful_timeout=0
    )
    stop_event = threading.Event()
    server = serve(application, config, shutdown_trigger=lambda: asyncio.to_thread(stop_event.wait))
    thread = threading.Thread(target=asyncio.run, args=[server])
    thread.start()
    try:
        yield application
    finally:
        stop_event.set()
        thread.join()
