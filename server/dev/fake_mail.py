import logging

from flask_mail import Message

logger = logging.getLogger(__name__)


def log_email(message: Message) -> None:
    logger.warning("Email to %s: %s\n%s", message.recipients, message.subject, message.body)
