from celery import shared_task

from qiaolin.photos import services


@shared_task
def purge_unused_photos() -> None:
    services.purge_unused_photos()
