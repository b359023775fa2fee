import socket
import threading
from contextlib import suppress


class ServiceProxy:
    """Forwards a loopback port to PostgreSQL or Redis, so that a test can interrupt the service."""

    def __init__(self, connect_upstream):
        self.connect_upstream = connect_upstream
        self.is_available = True
        self.open_sockets = []
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        threading.Thread(target=self.accept_connections, daemon=True).start()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                downstream, _ = self.listener.accept()
                if not self.is_available:
                    downstream.close()
                    continue
                upstream = self.connect_upstream()
                self.open_sockets += [downstream, upstream]
                for pair in ((downstream, upstream), (upstream, downstream)):
                    threading.Thread(target=forward_bytes, args=pair, daemon=True).start()

    def stop_service(self):
        """Cut the open connections and refuse new ones."""
        self.is_available = False
        while self.open_sockets:
            close_socket(self.open_sockets.pop())

    def start_service(self):
        self.is_available = True

    def close(self):
        self.stop_service()
        close_socket(self.listener)


def close_socket(open_socket):
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)
    open_socket.close()


def forward_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    close_socket(destination)


def connect_to_address(host, port):
    """`host` follows libpq: a path is the directory of PostgreSQL's Unix socket."""
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    unix_socket = socket.socket(socket.AF_UNIX)
    unix_socket.connect(f"{host}/.s.PGSQL.{port}")
    return unix_socket
