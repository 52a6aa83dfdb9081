"""gunicorn loads this file from the working directory. WEB_CONCURRENCY sets the worker count.

Never set preload_app or import the application here: each worker must import it after gevent has
patched the standard library.
"""

import gevent
from gunicorn.workers.base import Worker
from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
# Every open socket counts as a connection.
worker_connections = 4096
graceful_timeout = 20
# Signals do all that is needed, and two servers of one user would contend for the socket's path.
control_socket_disable = True
# TRUSTED_PROXY_COUNT alone decides whether X-Forwarded-Proto is believed.
secure_scheme_headers: dict[str, str] = {}


def post_fork(_server: object, _worker: Worker) -> None:
    # Without a wait callback, a query blocks every other request of its worker.
    patch_psycopg()


def post_worker_init(worker: Worker) -> None:
    gevent.spawn(close_sockets_at_shutdown, worker)


def close_sockets_at_shutdown(worker: Worker) -> None:
    """gunicorn waits for every connection to end, which a WebSocket never does by itself."""
    while worker.alive:
        gevent.sleep(0.5)
    # gunicorn accepts connections for up to a second longer, so this repeats until the exit.
    while socketio := worker.wsgi.extensions.get("socketio"):
        socketio.server.eio.disconnect()
        gevent.sleep(0.5)
