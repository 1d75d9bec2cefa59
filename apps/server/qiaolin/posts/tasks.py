from celery import shared_task

from qiaolin.posts import services


@shared_task
def close_expired_posts() -> None:
    services.close_expired_posts()
