import threading
import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until(get_result, timeout_seconds=60):
    """Poll until `get_result` returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No truthy result within {timeout_seconds} s"
        time.sleep(0.05)
    return result


def run_concurrently(calls):
    """Start all `calls` at the same moment, and return their results in order."""
    barrier = threading.Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
