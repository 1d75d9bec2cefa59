from django.db import models


class QuotaUsage(models.Model):
    """One counted action. It outlives what it created, so deleting that frees no quota."""

    key = models.CharField(max_length=64)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        indexes = (models.Index(fields=["key", "expires_at"], name="quota_usage_key"),)

    def __str__(self) -> str:
        return self.key
