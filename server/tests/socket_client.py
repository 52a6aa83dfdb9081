import socketio

from tests.processes import TIMEOUT_SECONDS, wait_until


class SocketClient:
    """A real Socket.IO client that records the events it receives."""

    def __init__(self, web_server, origin=None):
        self.web_server = web_server
        self.events = []
        self.refusal = None
        self.disconnect_reason = None
        self.client = socketio.Client(
            reconnection=False,
            request_timeout=TIMEOUT_SECONDS,
            websocket_extra_options={"origin": origin},
        )
        self.client.on("disconnect", lambda reason: setattr(self, "disconnect_reason", reason))
        self.client.on("*", lambda name, payload=None: self.events.append((name, payload)))
        self.client.on("connect_error", lambda error: setattr(self, "refusal", error["message"]))

    def connect(self, token, query=""):
        auth = token and {"token": token}
        url = self.web_server.url + query
        self.client.connect(url, auth=auth, transports="websocket", wait=False)
        wait_until(lambda: self.client.namespaces or self.refusal)

    def close(self):
        self.client.disconnect()

    def join(self):
        return self.client.call("join", timeout=TIMEOUT_SECONDS)

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_event(self, event_name):
        return wait_until(lambda: self.get_payloads(event_name))[0]

    def find_worker_pid(self):
        return self.web_server.find_worker_pid(self.client.eio.ws.sock.getsockname()[1])
