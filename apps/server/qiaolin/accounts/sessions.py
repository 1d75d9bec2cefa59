import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from qiaolin.accounts.models import Session, User

SESSION_LIFETIME = timedelta(days=90)
SESSION_REFRESH_INTERVAL = timedelta(days=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(*, user: User) -> str:
    """Return a new session token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    Session.objects.create(
        token_hash=hash_token(token), user=user, expires_at=timezone.now() + SESSION_LIFETIME
    )
    return token


def resume_session(*, token: str) -> Session | None:
    """Return the unexpired session of `token`, extending its lifetime at most once a day."""
    now = timezone.now()
    sessions = Session.objects.filter(token_hash=hash_token(token), expires_at__gt=now)
    session = sessions.select_related("user").first()
    if session and session.expires_at < now + SESSION_LIFETIME - SESSION_REFRESH_INTERVAL:
        sessions.update(expires_at=now + SESSION_LIFETIME)
    return session


def delete_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()
