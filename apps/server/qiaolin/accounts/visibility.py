from django.db.models import Q

from qiaolin.accounts.models import Block, User, UserStatus

# Only ever used as a subquery, so it caches no result.
SUSPENDED_USER_IDS = User.objects.filter(status=UserStatus.SUSPENDED).values("id")


def build_visible_author_filter(author_field: str, viewer: User | None) -> Q:
    """Match rows whose `author_field` is neither suspended nor blocked by `viewer`."""
    lookup = f"{author_field}__in"
    condition = ~Q(**{lookup: SUSPENDED_USER_IDS})
    if viewer:
        condition &= ~Q(**{lookup: Block.objects.filter(blocker=viewer).values("blocked_id")})
    return condition
