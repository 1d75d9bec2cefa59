from django.db import models


class Category(models.TextChoices):
    JOB = "job"
    RENTAL = "rental"
    ITEM = "item"
    HELP = "help"


class PostStatus(models.TextChoices):
    ACTIVE = "active"
    CLOSED = "closed"
    REMOVED = "removed"


class ListingType(models.TextChoices):
    OFFER = "offer"
    REQUEST = "request"


class JobType(models.TextChoices):
    RESTAURANT = "restaurant"
    WAREHOUSE = "warehouse"
    CLEANING = "cleaning"
    RENOVATION = "renovation"
    NANNY = "nanny"
    RETAIL = "retail"
    BEAUTY = "beauty"
    DRIVER = "driver"
    OTHER = "other"


class Employment(models.TextChoices):
    FULL_TIME = "fulltime"
    PART_TIME = "parttime"


class PayUnit(models.TextChoices):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class RentalType(models.TextChoices):
    WHOLE = "whole"
    SHARED = "shared"
    SHORT_TERM = "shortterm"


class RentUnit(models.TextChoices):
    NIGHT = "night"
    WEEK = "week"
    MONTH = "month"


class PriceUnit(models.TextChoices):
    """The unit of a price filter: any pay unit or rent unit."""

    HOUR = "hour"
    DAY = "day"
    NIGHT = "night"
    WEEK = "week"
    MONTH = "month"


class ItemCategory(models.TextChoices):
    FURNITURE = "furniture"
    ELECTRONICS = "electronics"
    BABY = "baby"
    CLOTHING = "clothing"
    VEHICLE = "vehicle"
    OTHER = "other"


class Condition(models.TextChoices):
    NEW = "new"
    LIKE_NEW = "likenew"
    USED = "used"


class ReportReason(models.TextChoices):
    SCAM = "scam"
    SPAM = "spam"
    OFFENSIVE = "offensive"
    OTHER = "other"


class ReviewOutcome(models.TextChoices):
    RESTORED = "restored"
    REMOVAL_CONFIRMED = "removal_confirmed"
