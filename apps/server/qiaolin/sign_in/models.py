from django.db import models

from qiaolin.accounts.models import User
from qiaolin.common.languages import UiLanguage


class Provider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class SignInCode(models.Model):
    """The latest code mailed to an address. Both hashes are keyed with SECRET_KEY."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    code_hash = models.CharField(max_length=64)
    language = models.CharField(max_length=2, choices=UiLanguage)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.email_hash


class Identity(models.Model):
    """Links a provider's account to a user."""

    user = models.ForeignKey(User, models.CASCADE, related_name="identities")
    provider = models.CharField(max_length=10, choices=Provider)
    subject = models.CharField(max_length=255)
    # Kept only to be revoked when the account is deleted.
    apple_refresh_token = models.TextField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="identity_unique", fields=["provider", "subject"]),
        )

    def __str__(self) -> str:
        return f"{self.provider} identity of {self.user_id}"


class PendingRevocation(models.Model):
    """The token of a deleted account. The row remains until Apple confirms the revocation."""

    apple_refresh_token = models.TextField()

    def __str__(self) -> str:
        return f"Pending revocation {self.pk}"
