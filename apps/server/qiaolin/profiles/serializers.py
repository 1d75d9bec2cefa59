from rest_framework import serializers

from qiaolin.accounts.models import User
from qiaolin.accounts.serializers import UserSerializer
from qiaolin.posts.models import Post


class AccountSerializer(UserSerializer):
    """A user's own record, with the counts of their posts."""

    active_post_count = serializers.SerializerMethodField()
    closed_post_count = serializers.SerializerMethodField()

    def get_active_post_count(self, user: User) -> int:
        return Post.objects.filter(owner=user).filter_active().count()

    def get_closed_post_count(self, user: User) -> int:
        return Post.objects.filter(owner=user).exclude_active().count()
