"""Runs the server as a deployment does, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.request import urlopen

SERVER_DIRECTORY = Path(__file__).parent.parent


def run_migrations(database_url: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "flask", "--app", "flipsign_server", "db", "upgrade"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        check=True,
    )


@contextmanager
def run_gunicorn(database_url: str, *options: str) -> Iterator[str]:
    """Start gunicorn on a free loopback port and yield its URL once /health answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": database_url},
            pass_fds=[listener.fileno()],
        )
    try:
        # The socket is already listening, so this request waits for the first worker.
        urlopen(f"{url}/health", timeout=60).close()
        yield url
    finally:
        process.send_signal(signal.SIGINT)
        process.wait()
