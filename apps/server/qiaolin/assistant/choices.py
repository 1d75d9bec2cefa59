from django.db import models


class Intent(models.TextChoices):
    SEARCH = "search"
    DRAFT_POST = "draftPost"
    LIST_MINE = "listMine"
    CLOSE_POST = "closePost"
    REPLY = "reply"


class Role(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class MissingField(models.TextChoices):
    """A value that a post requires and that has no default."""

    JOB_TYPE = "jobType"
    PAY_UNIT = "payUnit"
    RENTAL_TYPE = "rentalType"
    RENT = "rent"
    ITEM_CATEGORY = "itemCategory"
    PRICE = "price"
    CONTACT = "contact"
