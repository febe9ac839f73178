from collections.abc import Mapping
from typing import Any

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password

from evenkeel.accounts.models import User
from evenkeel.accounts.sessions import InvalidCredentialsError
from evenkeel.core.errors import DomainError
from evenkeel.core.events import publish_event


def create_user(*, email: str, password: str | None, timezone: str = "UTC") -> User:
    """Create an account for a lowercase `email`. With `password=None`, no password opens it."""
    user, is_new = User.objects.get_or_create(
        email=email, defaults={"password": make_password(password), "timezone": timezone}
    )
    if not is_new:
        raise DomainError("email_taken", "An account with this email exists.")
    return user


def authenticate_user(*, email: str, password: str) -> User:
    user = authenticate(email=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    return user


def update_profile(*, user: User, changes: Mapping[str, Any]) -> User:
    for name, value in changes.items():
        setattr(user, name, value)
    user.save(update_fields=list(changes))
    couple = user.active_couple
    publish_event(
        resource="me", record_id=user.id, user_ids=couple.member_ids if couple else [user.id]
    )
    return user
