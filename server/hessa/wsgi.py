"""The production entry of gunicorn and of the `flask` command."""

from hessa.app import create_app
from hessa.config import ProductionSettings, load_settings
from hessa.logs import configure_logging
from hessa.notifications.apns import ApnsSender

configure_logging()
settings = load_settings(ProductionSettings)
push_sender = ApnsSender(
    base_url=settings.apns_url,
    signing_key=settings.apns_key_path.read_text(),
    key_id=settings.apns_key_id,
    team_id=settings.apns_team_id,
    topic=settings.apns_topic,
)
app = create_app(settings, push_sender=push_sender)
