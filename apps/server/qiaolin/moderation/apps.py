from django.apps import AppConfig, apps
from django.db.models.signals import post_migrate

MODERATOR_GROUP_NAME = "Moderators"


class ModerationConfig(AppConfig):
    name = "qiaolin.moderation"

    def ready(self) -> None:
        post_migrate.connect(sync_moderator_group, sender=self)


def sync_moderator_group(sender: AppConfig, using: str, **_kwargs: object) -> None:
    """Give the group every permission of this app. Permissions exist only after `migrate`."""
    groups = apps.get_model("auth.Group")._default_manager.using(using)
    permissions = apps.get_model("auth.Permission")._default_manager.using(using)
    group, _ = groups.get_or_create(name=MODERATOR_GROUP_NAME)
    group.permissions.add(*permissions.filter(content_type__app_label=sender.label))
