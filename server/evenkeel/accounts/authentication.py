from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from evenkeel.accounts.models import Session, User
from evenkeel.accounts.sessions import SessionEndedError, find_session


class BearerAuthentication(TokenAuthentication):
    """Sets `request.user`, and `request.auth` to the `Session`."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = find_session(token=key)
        if session is None:
            raise SessionEndedError
        return session.user, session


def get_request_session(request: Request) -> Session:
    return cast(Session, request.auth)
