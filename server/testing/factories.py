from uuid import uuid4

from django.contrib.auth.hashers import make_password

from evenkeel.accounts.models import User
from evenkeel.couples.services import create_invite, join_couple

PASSWORD = "correct horse battery"


def make_user(display_name="Robin", **fields):
    """Create a solo user in New York, with quiet hours off so that no test depends on the hour."""
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password": make_password(PASSWORD),
        "timezone": "America/New_York",
        "quiet_start": "00:00",
        "quiet_end": "00:00",
    }
    user = User.objects.create(display_name=display_name, **(defaults | fields))
    user.refresh_from_db()
    return user


def pair_users(inviter, invitee):
    couple = join_couple(user=invitee, code=create_invite(user=inviter).invite_code)
    inviter.refresh_from_db()
    return couple
