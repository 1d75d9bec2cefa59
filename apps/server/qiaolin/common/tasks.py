from celery import shared_task

from qiaolin.common import quotas


@shared_task
def delete_expired_quota_usage() -> None:
    quotas.delete_expired_quota_usage()
