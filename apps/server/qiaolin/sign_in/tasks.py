from celery import shared_task

from qiaolin.sign_in import codes, identities
from qiaolin.sign_in.models import PendingRevocation


@shared_task
def delete_expired_codes() -> None:
    codes.delete_expired_codes()


@shared_task
def retry_pending_revocations() -> None:
    identities.complete_revocations(PendingRevocation.objects.all())
