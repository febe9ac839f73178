"""The proof of identity that precedes a password change, an export or a deletion."""

from rest_framework.request import Request

from evenkeel.accounts.identity_tokens import redeem_id_token
from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.rate_limits import RateLimit

REAUTHENTICATION_LIMIT = RateLimit("reauthentication", per_account="10 per 15 minutes")


def reauthenticate_user(
    *, user: User, request: Request, password: str = "", provider: str = "", id_token: str = ""
) -> None:
    """Raise unless the validated body of a `ReauthenticationSerializer` identifies `user`."""
    REAUTHENTICATION_LIMIT.count_attempt(request, account=user.email)
    if password:
        if not user.check_password(password):
            raise DomainError("wrong_password", "The password is wrong.", status=400)
    else:
        identity = redeem_id_token(provider=provider, id_token=id_token)
        if not user.identities.filter(provider=provider, subject=identity.subject).exists():
            raise DomainError("wrong_identity", "The token is not the caller's.", status=400)
    REAUTHENTICATION_LIMIT.clear_attempts(account=user.email)
