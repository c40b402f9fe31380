"""Production runs `celery -A kiem.tasks.production worker`, and one `beat` for the schedule."""

from kiem.context import Resources
from kiem.database import Database
from kiem.gateways.production import create_production_gateways
from kiem.logs import configure_logging
from kiem.settings import ProductionSettings
from kiem.tasks.app import create_celery_app

configure_logging()
settings = ProductionSettings()


def create_resources() -> Resources:
    return Resources(settings, create_production_gateways(settings), Database(settings))


app = create_celery_app(settings.redis_url.get_secret_value(), create_resources)
