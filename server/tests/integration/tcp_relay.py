import asyncio
from contextlib import closing, suppress

from dev.production_server import find_free_port
from tests.integration.processes import Service

CHUNK_BYTES = 64 * 1024
CONTINUE_LINE = b"HTTP/1.1 100 "


class TcpRelay(Service):
    """Forwards to an HTTP server that the tests do not own. Stopping it closes every connection."""

    def __init__(self, portal, target_host, target_port):
        self.port = find_free_port()
        # While set, the server's final answers are dropped and counted.
        self.drops_responses = False
        self.dropped_chunk_count = 0
        self._portal = portal
        self._target = (target_host, target_port)
        self._writers = set()

    def start(self):
        self._server = self._portal.call(asyncio.start_server, self._relay, "127.0.0.1", self.port)

    def stop(self):
        self._portal.call(self._close_connections)

    async def _close_connections(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()
        self._writers.clear()

    async def _relay(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers |= {client_writer, target_writer}
        await asyncio.gather(
            self._copy(client_reader, target_writer, is_response=False),
            self._copy(target_reader, client_writer, is_response=True),
        )

    async def _copy(self, reader, writer, *, is_response):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                if is_response and self.drops_responses and not chunk.startswith(CONTINUE_LINE):
                    self.dropped_chunk_count += 1
                    continue
                writer.write(chunk)
                await writer.drain()
