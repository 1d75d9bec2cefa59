from django.db import models
from django.db.models import Q
from django.utils import timezone

from qiaolin.accounts.models import User

MAX_PHOTO_KEY_LENGTH = 64


class PhotoStatus(models.TextChoices):
    UNATTACHED = "unattached"
    ATTACHED = "attached"
    # The row remains until storage confirms that the objects are deleted.
    DISCARDED = "discarded"


class Photo(models.Model):
    key = models.CharField(primary_key=True, max_length=MAX_PHOTO_KEY_LENGTH)
    uploader = models.ForeignKey(User, models.PROTECT, related_name="photos")
    status = models.CharField(max_length=10, choices=PhotoStatus, default=PhotoStatus.UNATTACHED)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(
                fields=["status", "created_at"],
                name="photo_unused",
                condition=~Q(status=PhotoStatus.ATTACHED),
            ),
        )

    def __str__(self) -> str:
        return self.key
