import asyncio
from typing import Any

from channels.layers import InMemoryChannelLayer


class ThreadSafeChannelLayer(InMemoryChannelLayer):
    """Runs `group_send` on the consumers' event loop.

    A view sends from a loop on its own thread, and the layer's asyncio queues are not thread-safe.
    """

    consumer_loop: asyncio.AbstractEventLoop | None = None

    async def group_add(self, group: str, channel: str) -> None:
        self.consumer_loop = asyncio.get_running_loop()
        await super().group_add(group, channel)

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        if self.consumer_loop:
            asyncio.run_coroutine_threadsafe(super().group_send(group, message), self.consumer_loop)
