import asyncio
from contextlib import contextmanager, suppress
from threading import Thread

from dev.processes import LOOPBACK, find_free_port


class Proxy:
    """Forwards a loopback port to a service, so that a test can take that service down."""

    def __init__(self, open_upstream):
        self.open_upstream = open_upstream
        self.port = find_free_port()
        self.writers = []
        self.loop = asyncio.new_event_loop()

    def __enter__(self):
        Thread(target=self.loop.run_forever, daemon=True).start()
        self.run_coroutine(self.start_listening())
        return self

    def __exit__(self, *exception):
        self.run_coroutine(self.drop_connections())
        self.loop.call_soon_threadsafe(self.loop.stop)

    @contextmanager
    def simulate_outage(self):
        self.run_coroutine(self.drop_connections())
        try:
            yield
        finally:
            self.run_coroutine(self.start_listening())

    def run_coroutine(self, coroutine):
        asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def start_listening(self):
        self.server = await asyncio.start_server(self.forward_connection, LOOPBACK, self.port)

    async def drop_connections(self):
        self.server.close()
        while tasks := asyncio.all_tasks() - {asyncio.current_task()}:
            while self.writers:
                self.writers.pop().transport.abort()
            await asyncio.wait(tasks, timeout=0.1)

    async def forward_connection(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self.open_upstream()
        self.writers += [client_writer, upstream_writer]
        await asyncio.gather(
            copy_stream(client_reader, upstream_writer), copy_stream(upstream_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
            await writer.drain()
    writer.close()


def create_proxy(host, port):
    """`host` may be the directory of PostgreSQL's Unix socket."""
    if host.startswith("/"):
        return Proxy(lambda: asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}"))
    return Proxy(lambda: asyncio.open_connection(host, port))
