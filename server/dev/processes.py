"""Runs the API and the worker as child processes, for fault tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import NamedTuple

import httpx

SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 120


class ApiProcess(NamedTuple):
    url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return int(server_socket.getsockname()[1])


@contextmanager
def run_module(*arguments: str, **environment: str) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | environment) as process:
        try:
            yield process
        finally:
            process.terminate()


def wait_until_healthy(api: ApiProcess) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while api.process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            httpx.get(f"{api.url}/health", trust_env=False).raise_for_status()
            return
        time.sleep(0.2)
    raise RuntimeError(f"The API at {api.url} did not start; exit status {api.process.poll()}")


@contextmanager
def run_api(worker_count: int = 1, **environment: str) -> Iterator[ApiProcess]:
    port = find_free_port()
    options = ["--port", str(port), "--workers", str(worker_count), "--log-level", "warning"]
    with run_module("uvicorn", "treeward.main:app", *options, **environment) as process:
        api = ApiProcess(f"http://127.0.0.1:{port}", process)
        wait_until_healthy(api)
        yield api


@contextmanager
def run_worker(**environment: str) -> Iterator[subprocess.Popen[bytes]]:
    """The solo pool runs tasks in the worker's own process, so killing it kills the task."""
    options = ["--pool", "solo", "--without-mingle", "--without-gossip"]
    with run_module(
        "celery", "-q", "-A", "treeward.worker", "worker", *options, **environment
    ) as process:
        yield process
