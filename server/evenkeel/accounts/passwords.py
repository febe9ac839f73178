"""Changing a password, and resetting it with an emailed code.

Codes and attempts are counted in the database, so both limits hold while Redis is unreachable.
Each transaction starts by locking the user's row, and the slow hashing precedes it.
"""

import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.template.loader import render_to_string
from django.utils.timezone import now

from evenkeel.accounts.models import PasswordResetCode, Session, User
from evenkeel.accounts.sessions import SessionEndedError, end_other_sessions, end_sessions
from evenkeel.core.encryption import compute_digest
from evenkeel.core.errors import DomainError

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_WINDOW = 5
CODE_COUNT_WINDOW = timedelta(days=1)


class InvalidResetCodeError(DomainError):
    def __init__(self) -> None:
        super().__init__("invalid_reset_code", "The code is wrong, used or expired.", status=400)


def change_password(*, session: Session, new_password: str) -> None:
    """Set the password of the session's user, and sign their other devices out."""
    user = session.user
    user.set_password(new_password)
    with transaction.atomic():
        user.save(update_fields=["password"])
        # A concurrent reset may have ended `session`, and its password must stay.
        if not user.sessions.filter(id=session.id).exists():
            raise SessionEndedError
        user.reset_codes.all().delete()
        end_other_sessions(session=session)


def send_reset_code(*, email: str) -> None:
    """Email a new code, which replaces the earlier one. Does nothing without such an account."""
    code = _create_reset_code(email)
    if code is None:
        return
    context = {"code": code, "lifetime_minutes": RESET_CODE_LIFETIME_MINUTES}
    message = render_to_string("accounts/reset_code.txt", context)
    try:
        send_mail("Your Evenkeel code", message, from_email=None, recipient_list=[email])
    except OSError:
        # An unsent code must not use up the daily limit, unless someone has tried to guess it.
        code_digest = _digest_code(email, code)
        PasswordResetCode.objects.filter(code_digest=code_digest, attempt_count=0).delete()
        raise


def reset_password(*, email: str, code: str, new_password: str) -> User:
    """Set the password if `code` is the account's newest, and end all of its sessions."""
    reset_code = _count_attempt(email)
    code_digest = _digest_code(email, code)
    if reset_code is None or not secrets.compare_digest(reset_code.code_digest, code_digest):
        raise InvalidResetCodeError
    user = reset_code.user
    user.set_password(new_password)
    with transaction.atomic():
        user.save(update_fields=["password"])
        # A concurrent request may have used the code.
        if not user.reset_codes.filter(id=reset_code.id).exists():
            raise InvalidResetCodeError
        user.reset_codes.all().delete()
        end_sessions(sessions=user.sessions.all())
    return user


@transaction.atomic
def _create_reset_code(email: str) -> str | None:
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None:
        return None
    recent_codes = user.reset_codes.filter(created_at__gt=now() - CODE_COUNT_WINDOW)
    if recent_codes.count() >= MAX_CODES_PER_WINDOW:
        return None
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    user.reset_codes.create(code_digest=_digest_code(email, code))
    return code


def _count_attempt(email: str) -> PasswordResetCode | None:
    """Return the account's newest code, unless it has expired or has no attempt left."""
    earliest_creation = now() - timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    codes = PasswordResetCode.objects.filter(user__email=email, created_at__gt=earliest_creation)
    reset_code = codes.order_by("id").last()
    if reset_code is None:
        return None
    updated_count = PasswordResetCode.objects.filter(
        id=reset_code.id, attempt_count__lt=MAX_ATTEMPTS_PER_CODE
    ).update(attempt_count=F("attempt_count") + 1)
    return reset_code if updated_count else None


def _digest_code(email: str, code: str) -> str:
    return compute_digest(f"reset-code:{email}:{code}")
