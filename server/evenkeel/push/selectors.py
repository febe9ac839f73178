from uuid import UUID

from django.db.models import QuerySet

from evenkeel.accounts.models import Session
from evenkeel.push.gateway import PushDevice, get_push_gateway


def list_push_devices(user_id: UUID) -> list[PushDevice]:
    rows = _list_push_sessions(user_id).values_list("push_token", "push_platform")
    return [PushDevice(token, platform) for token, platform in rows.distinct()]


def is_reachable_by_push(user_id: UUID) -> bool:
    return get_push_gateway() is not None and _list_push_sessions(user_id).exists()


def _list_push_sessions(user_id: UUID) -> QuerySet[Session]:
    return Session.objects.filter(user_id=user_id).exclude(push_token="")
