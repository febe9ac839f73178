from evenkeel.accounts.models import User
from evenkeel.push.gateway import PushDevice, get_push_gateway


def list_push_devices(user: User) -> list[PushDevice]:
    rows = user.sessions.exclude(push_token="").values_list("push_token", "push_platform")
    return [PushDevice(token, platform) for token, platform in rows.distinct()]


def is_reachable_by_push(user: User) -> bool:
    return get_push_gateway() is not None and bool(list_push_devices(user))
