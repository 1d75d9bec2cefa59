"""Routes through which Playwright arranges data that the public API cannot create."""

import re
from datetime import datetime

from django.core import mail
from django.urls import include, path
from rest_framework.decorators import api_view, permission_classes
from rest_framework.response import Response

from qiaolin.accounts.models import User
from qiaolin.accounts.serializers import UserSerializer
from qiaolin.accounts.sessions import create_session
from qiaolin.posts.serializers import PostSerializer
from test import factories

FACTORY_BY_CATEGORY = {
    "job": factories.JobFactory,
    "rental": factories.RentalFactory,
    "item": factories.ItemFactory,
    "help": factories.HelpFactory,
}


def parse_model_fields(body):
    """Convert a camelCase JSON body to model field names and values."""
    return {
        re.sub("([A-Z])", r"_\1", name).lower(): (
            datetime.fromisoformat(value) if name.endswith("At") and value else value
        )
        for name, value in body.items()
    }


@api_view(["POST"])
@permission_classes([])
def create_user(request):
    user = factories.UserFactory(**parse_model_fields(request.data))
    return Response({"token": create_session(user=user), "user": UserSerializer(user).data})


@api_view(["POST"])
@permission_classes([])
def create_post(request):
    fields = parse_model_fields(request.data)
    if "owner_id" in fields:
        fields["owner"] = User.objects.get(id=fields.pop("owner_id"))
    post = FACTORY_BY_CATEGORY[fields["category"]](**fields)
    return Response(PostSerializer(post, context={"viewer": post.owner}).data)


@api_view(["GET"])
@permission_classes([])
def list_mail(request):
    messages = [item for item in getattr(mail, "outbox", []) if request.GET["to"] in item.to]
    return Response([{"subject": item.subject, "body": item.body} for item in messages])


urlpatterns = [
    path("fixtures/users", create_user),
    path("fixtures/posts", create_post),
    path("fixtures/mail", list_mail),
    path("", include("config.urls")),
]
