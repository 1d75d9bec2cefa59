from django.apps import AppConfig
from django.db import connections
from django.db.models.signals import post_migrate

from qiaolin.cities.catalog import load_cities


class CitiesConfig(AppConfig):
    name = "qiaolin.cities"

    def ready(self) -> None:
        post_migrate.connect(sync_cities, sender=self)


def sync_cities(sender: AppConfig, using: str, **_kwargs: object) -> None:
    """Upsert cities.json after each `migrate`, so that a new city needs no migration."""
    model = sender.get_model("City")
    if model._meta.db_table not in connections[using].introspection.table_names():
        return
    columns = [field.name for field in model._meta.fields]
    model._default_manager.using(using).bulk_create(
        [
            model(**{name: getattr(city, name) for name in columns})
            for city in load_cities().values()
        ],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[name for name in columns if name != "id"],
    )
