"""Sign-in with an Apple or Google account."""

from collections.abc import Iterable, Mapping

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from qiaolin.accounts.models import User
from qiaolin.common.database import acquire_transaction_lock, release_connection
from qiaolin.sign_in import apple
from qiaolin.sign_in.id_tokens import IdentityVerifier
from qiaolin.sign_in.models import Identity, PendingRevocation, Provider
from qiaolin.sign_in.services import SignInResult, sign_in_by_email, sign_in_user


def create_verifier(provider: Provider) -> IdentityVerifier:
    backend_by_provider = {
        Provider.APPLE: settings.APPLE_VERIFIER_BACKEND,
        Provider.GOOGLE: settings.GOOGLE_VERIFIER_BACKEND,
    }
    verifier_class: type[IdentityVerifier] = import_string(backend_by_provider[provider])
    return verifier_class()


def sign_in_with_provider(*, provider: Provider, credential: Mapping[str, str]) -> SignInResult:
    verified = create_verifier(provider).verify_credential(credential)
    identities = Identity.objects.filter(provider=provider, subject=verified.subject)
    with transaction.atomic():
        acquire_transaction_lock(f"identity:{provider}:{verified.subject}")
        if identity := identities.select_related("user").first():
            result = sign_in_user(identity.user)
        else:
            result = sign_in_by_email(verified.email)
            Identity.objects.create(user=result.user, provider=provider, subject=verified.subject)
        if verified.apple_refresh_token:
            identities.update(apple_refresh_token=verified.apple_refresh_token)
    return result


def delete_identities_of(*, user: User) -> None:
    """Unlink the providers of `user`, and revoke Apple's tokens after commit."""
    revocations = PendingRevocation.objects.bulk_create(
        PendingRevocation(apple_refresh_token=identity.apple_refresh_token)
        for identity in user.identities.all()
        if identity.apple_refresh_token
    )
    user.identities.all().delete()
    transaction.on_commit(lambda: complete_revocations(revocations), robust=True)


def complete_revocations(revocations: Iterable[PendingRevocation]) -> None:
    for revocation in revocations:
        release_connection()
        if apple.revoke_refresh_token(revocation.apple_refresh_token):
            revocation.delete()
