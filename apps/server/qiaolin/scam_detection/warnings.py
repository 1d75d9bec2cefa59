# PENDING
from django.db import models


class ScamWarning(models.TextChoices):
    JOB_FEE = "job_fee"


def find_scam_warnings(text: str, *, category: str) -> list[ScamWarning]:
    return []
