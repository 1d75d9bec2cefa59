import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from qiaolin.cities.models import City
from qiaolin.common.languages import UiLanguage

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 30


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class UserManager(BaseUserManager["User"]):
    def create_user(
        self, email: str | None, password: str | None = None, **fields: object
    ) -> "User":
        """Create a user. Only moderators have a `password`, for the admin site."""
        return self.create(
            email=email and email.lower(), password=make_password(password), **fields
        )

    def create_superuser(self, email: str, password: str, **fields: object) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # The sign-in address, never shown to others. Null if no verified address is known.
    email = models.EmailField(unique=True, null=True)
    # Empty until the user completes the display-name step.
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    ui_language = models.CharField(max_length=2, choices=UiLanguage, default=UiLanguage.CHINESE)
    city = models.ForeignKey(City, models.PROTECT, null=True, blank=True, related_name="+")
    default_phone = models.CharField(max_length=16, null=True, blank=True)
    default_whatsapp = models.CharField(max_length=16, null=True, blank=True)
    default_wechat = models.CharField(max_length=32, null=True, blank=True)
    default_email = models.EmailField(null=True, blank=True)
    status = models.CharField(max_length=10, choices=UserStatus, default=UserStatus.ACTIVE)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = (
            models.CheckConstraint(name="user_email_lowercase", condition=Q(email=Lower("email"))),
            models.CheckConstraint(name="user_status", condition=Q(status__in=UserStatus.values)),
        )
        indexes = (
            models.Index(
                fields=["id"], name="user_suspended", condition=Q(status=UserStatus.SUSPENDED)
            ),
        )

    def __str__(self) -> str:
        return self.display_name or str(self.id)


class Session(models.Model):
    token_hash = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Session of {self.user_id}"


class Block(models.Model):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="block_unique", fields=["blocker", "blocked"]),
            models.CheckConstraint(
                name="block_not_self", condition=~Q(blocker=models.F("blocked"))
            ),
        )

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"
