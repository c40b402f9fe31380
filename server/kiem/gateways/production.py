from collections.abc import Callable

from kiem.gateways import Gateways
from kiem.gateways.mail import SmtpMailGateway
from kiem.gateways.push import create_push_gateway
from kiem.gateways.rate_limits import RedisRateLimiter
from kiem.gateways.sms import EmailSmsGateway
from kiem.gateways.storage import S3Storage
from kiem.gateways.task_queue import CeleryTaskQueue
from kiem.settings import ProductionSettings


def create_production_gateways(
    settings: ProductionSettings, deliver_without_broker: Callable[[], None] | None = None
) -> Gateways:
    mail = SmtpMailGateway(settings)
    redis_url = settings.redis_url.get_secret_value()
    return Gateways(
        mail=mail,
        sms=EmailSmsGateway(mail, settings.sms_address_template),
        push=create_push_gateway(settings),
        task_queue=CeleryTaskQueue(redis_url, deliver_without_broker=deliver_without_broker),
        storage=S3Storage(
            endpoint_url=settings.s3_endpoint_url,
            public_url=settings.s3_public_url,
            bucket=settings.s3_bucket,
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
        rate_limiter=RedisRateLimiter(redis_url),
    )
