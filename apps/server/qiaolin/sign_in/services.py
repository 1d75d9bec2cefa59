from dataclasses import dataclass

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import User
from qiaolin.accounts.sessions import create_session
from qiaolin.common.database import acquire_transaction_lock


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User
    is_new_user: bool


def sign_in_user(user: User, *, is_new_user: bool = False) -> SignInResult:
    """Start a session in the caller's transaction."""
    lock_user(user)
    return SignInResult(token=create_session(user=user), user=user, is_new_user=is_new_user)


def sign_in_by_email(verified_email: str | None, **new_user_fields: str) -> SignInResult:
    """Sign in the user of `verified_email`. An unknown address, or None, gets a new user."""
    if verified_email:
        acquire_transaction_lock(f"user_email:{verified_email}")
        if user := User.objects.filter(email=verified_email).first():
            return sign_in_user(user)
    new_user = User.objects.create_user(verified_email, **new_user_fields)
    return sign_in_user(new_user, is_new_user=True)
