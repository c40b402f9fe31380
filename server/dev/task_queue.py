import asyncio


class ManualTaskQueue:
    """Counts triggers and delivers nothing."""

    def __init__(self) -> None:
        self.trigger_count = 0

    def trigger_delivery(self) -> None:
        self.trigger_count += 1


class InProcessTaskQueue:
    """Signals a delivery loop that runs on the API's own event loop."""

    def __init__(self) -> None:
        self._triggered = asyncio.Event()

    def trigger_delivery(self) -> None:
        self._triggered.set()

    async def wait_for_trigger(self) -> None:
        await self._triggered.wait()
        self._triggered.clear()
