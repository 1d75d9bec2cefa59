from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from qiaolin.accounts.models import Session, User
from qiaolin.accounts.sessions import resume_session


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = resume_session(token=key)
        if session is None:
            raise AuthenticationFailed("The session token is invalid or expired.")
        return session.user, session


def get_viewer(request: Request) -> User | None:
    """Return the signed-in user, or None for a guest."""
    return request.user if isinstance(request.user, User) else None


def get_user(request: Request) -> User:
    """Return the signed-in user, or raise NotAuthenticated for a guest."""
    user = get_viewer(request)
    if user is None:
        raise NotAuthenticated
    return user
