"""Per-device sessions. The database holds only a digest of each token."""

import hashlib
import secrets
from collections.abc import Iterable

from django.db import DEFAULT_DB_ALIAS, transaction
from rest_framework.exceptions import APIException, AuthenticationFailed

from evenkeel.accounts.models import Session, User
from evenkeel.core.events import send_to_sockets
from evenkeel.couples.models import Couple

COUPLE_COLUMNS = [field.attname for field in Couple._meta.fields]
# Every request runs this query. With `select_related`, compiling it takes longer than running it.
FIND_SESSION_SQL = f"""
    SELECT account.*, session.id AS session_id,
        {", ".join(f"couple.{column} AS couple_{column}" for column in COUPLE_COLUMNS)}
    FROM accounts_session AS session
    JOIN accounts_user AS account ON account.id = session.user_id
    LEFT JOIN couples_couple AS couple ON couple.id = account.current_couple_id
    WHERE session.token_digest = %s
"""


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
    user = next(iter(User.objects.raw(FIND_SESSION_SQL, [_digest_token(token)])), None)
    if user is None:
        return None
    row = vars(user)
    if user.current_couple_id:
        values = [row[f"couple_{column}"] for column in COUPLE_COLUMNS]
        user.current_couple = Couple.from_db(DEFAULT_DB_ALIAS, COUPLE_COLUMNS, values)
    session = Session.from_db(DEFAULT_DB_ALIAS, ["id", "user_id"], [row["session_id"], user.id])
    session.user = user
    return session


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
