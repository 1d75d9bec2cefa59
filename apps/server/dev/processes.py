"""Runs server processes on loopback, for the deployment tests and the benchmark."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import IO

from dev.environment import REPOSITORY_ROOT

LOOPBACK = "127.0.0.1"
SERVER_DIRECTORY = REPOSITORY_ROOT / "apps" / "server"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK, port)) == 0


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate stayed false for {timeout_seconds} s.")
        time.sleep(0.1)


@contextmanager
def run_module(
    arguments: list[str], environment: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments` until the block ends."""
    with subprocess.Popen(  # noqa: S603 (callers pass constant arguments)
        [sys.executable, "-u", "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=log_file,
        stderr=log_file,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api_server(
    port: int, environment: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run one uvicorn worker with the options of docs/deployment.md."""
    arguments = ["uvicorn", "config.asgi:application", f"--port={port}", "--log-level=warning"]
    with run_module(
        [*arguments, "--no-proxy-headers", "--ws-max-size=4096"], environment, log_file
    ) as process:
        wait_until(lambda: is_listening(port))
        yield process
