from django.db import models


class UiLanguage(models.TextChoices):
    CHINESE = "zh"
    ENGLISH = "en"
    SPANISH = "es"
