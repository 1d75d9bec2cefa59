from django.db import models


class City(models.Model):
    """The foreign-key target for posts and users. Requests read `catalog`, not this table."""

    # A varchar key: PostgreSQL drops a bigint key from the search index's GIN condition.
    id = models.CharField(primary_key=True, max_length=60)
    name_zh = models.CharField(max_length=60)
    name_en = models.CharField(max_length=60)
    name_es = models.CharField(max_length=60)
    country_code = models.CharField(max_length=2)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        verbose_name_plural = "cities"

    def __str__(self) -> str:
        return self.name_en
