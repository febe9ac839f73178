"""A push gateway that records in memory what a real one would deliver."""

from collections import deque
from uuid import UUID

from evenkeel.push.gateway import PushDevice, PushGateway, PushNotification


class FakePushGateway(PushGateway):
    def __init__(self) -> None:
        self.user_id_by_token: dict[str, UUID] = {}
        self.notifications: deque[PushNotification] = deque(maxlen=1000)

    def register_token(self, *, user_id: UUID, device: PushDevice) -> None:
        self.user_id_by_token[device.token] = user_id

    def send_notification(self, notification: PushNotification) -> None:
        self.notifications.append(notification)
