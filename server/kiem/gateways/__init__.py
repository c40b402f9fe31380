"""The outside services. An entry point constructs them and hands them to the application."""

from dataclasses import dataclass

from kiem.gateways.mail import MailGateway
from kiem.gateways.push.message import PushGateway
from kiem.gateways.rate_limits import RateLimiter
from kiem.gateways.sms import SmsGateway
from kiem.gateways.storage import StorageGateway
from kiem.gateways.task_queue import TaskQueue


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    sms: SmsGateway
    push: PushGateway
    task_queue: TaskQueue
    storage: StorageGateway
    rate_limiter: RateLimiter
