"""An email backend that prints each message and keeps it for the end-to-end tests."""

from collections import deque

from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend

sent_messages: deque[EmailMessage] = deque(maxlen=100)


class RecordingEmailBackend(EmailBackend):
    def write_message(self, message: EmailMessage) -> None:
        sent_messages.append(message)
        super().write_message(message)
