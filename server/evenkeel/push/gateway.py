"""The interface that a push delivery service implements. PUSH_GATEWAY selects the class."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class PushDevice:
    token: str
    platform: str


@dataclass(frozen=True)
class PushNotification:
    user_id: UUID
    devices: list[PushDevice]
    title: str
    body: str
    data: dict[str, str]


class PushGateway(ABC):
    """Called only from Celery tasks. A method that raises is called again later."""

    @abstractmethod
    def register_token(self, *, user_id: UUID, device: PushDevice) -> None:
        """Make a native token known to the service. The same token may be registered again."""

    @abstractmethod
    def send_notification(self, notification: PushNotification) -> None:
        """Deliver to `notification.devices` only: the user's other tokens have signed out."""


@cache
def get_push_gateway() -> PushGateway | None:
    return import_string(settings.PUSH_GATEWAY)() if settings.PUSH_GATEWAY else None
