"""Per-device sessions. The database holds only a digest of each token."""

import hashlib
import secrets
from collections.abc import Iterable

from evenkeel.accounts.models import Session, User
from evenkeel.core.events import send_to_sockets


def start_session(*, user: User) -> str:
    """Return the bearer token of a new session."""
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
