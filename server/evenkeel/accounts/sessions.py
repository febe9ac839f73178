"""Per-device sessions. The database holds only a digest of each token."""

import hashlib
import secrets
from collections.abc import Iterable

from django.db import transaction
from rest_framework.exceptions import APIException, AuthenticationFailed

from evenkeel.accounts.models import Session, User
from evenkeel.core.events import send_to_sockets


class SessionEndedError(AuthenticationFailed):
    default_code = "session_ended"
    default_detail = "The session has ended."


class InvalidCredentialsError(APIException):
    status_code = 400  # 401 is reserved for an ended session, on which the app signs out.
    default_code = "invalid_credentials"
    default_detail = "The email or password is wrong."


@transaction.atomic
def start_session(*, user: User) -> str:
    """Return the bearer token of a new session."""
    # A password change or an account deletion since `user` was read has revoked the credentials.
    unchanged_users = User.objects.filter(id=user.id, password=user.password)
    if not unchanged_users.select_for_update(no_key=True).exists():
        raise InvalidCredentialsError
    token = secrets.token_urlsafe(32)
    Session.objects.create(user=user, token_digest=_digest_token(token))
    return token


def find_session(*, token: str) -> Session | None:
    """Return the session with its user and their couple, from one query."""
    sessions = Session.objects.select_related("user__current_couple")
    try:
        return sessions.get(token_digest=_digest_token(token))
    except Session.DoesNotExist:
        return None


def end_sessions(*, sessions: Iterable[Session]) -> None:
    """Delete `sessions` and close their sockets."""
    for session in sessions:
        message = {"type": "session.ended", "session_id": str(session.id)}
        session.delete()
        send_to_sockets(message=message, user_ids=[session.user_id])


def end_other_sessions(*, session: Session) -> None:
    end_sessions(sessions=session.user.sessions.exclude(id=session.id))


def _digest_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
