import pytest

from tests.apns_server import run_apns_server
from tests.processes import WebServer, build_environment
from tests.socket_client import SocketClient


@pytest.fixture(autouse=True)
def clock():
    """Other processes cannot share a frozen clock, so these tests run in real time."""


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("processes")


@pytest.fixture(scope="module")
def apns_server(directory):
    with run_apns_server(directory) as server:
        yield server


@pytest.fixture(scope="module")
def environment(app, settings, apns_server):
    return build_environment(settings, apns_server)


@pytest.fixture(scope="module")
def web_server(directory, environment):
    with WebServer(directory, environment) as server:
        yield server


@pytest.fixture
def connect_socket():
    sockets = []

    def open_socket(web_server, token, query="", origin=None):
        sockets.append(SocketClient(web_server, origin))
        sockets[-1].connect(token, query)
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.close()
