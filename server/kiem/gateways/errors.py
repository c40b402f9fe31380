from datetime import timedelta


class TemporaryDeliveryError(Exception):
    """A later attempt can succeed. The message is logged, so it names no recipient."""

    def __init__(self, reason: str, retry_after: timedelta = timedelta(0)) -> None:
        super().__init__(reason)
        self.retry_after = retry_after


class PermanentDeliveryError(Exception):
    """No later attempt can succeed. The message is logged, so it names no recipient."""


class UnregisteredDeviceError(PermanentDeliveryError):
    """The push service no longer knows the device token."""
