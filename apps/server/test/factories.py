from io import BytesIO

import factory
from django.utils import timezone
from PIL import Image

from qiaolin.accounts.models import User
from qiaolin.cities.catalog import get_city
from qiaolin.photos.services import upload_photo
from qiaolin.posts.indexing import index_post
from qiaolin.posts.models import Post
from qiaolin.posts.rules import POST_LIFETIME
from qiaolin.posts.validation import apply_detail_defaults


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = "陈老板"


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post
        abstract = True

    owner = factory.SubFactory(UserFactory)
    city_id = "us-new-york"
    currency = factory.LazyAttribute(lambda post: get_city(post.city_id).currency)
    contact_phone = "+12125550142"
    created_at = factory.LazyFunction(timezone.now)
    expires_at = factory.LazyAttribute(lambda post: post.created_at + POST_LIFETIME)

    @classmethod
    def _create(cls, model_class, **fields):
        post = model_class(**fields)
        apply_detail_defaults(post)
        index_post(post)
        post.save()
        return post


class JobFactory(PostFactory):
    category = "job"
    title = "中餐馆请人"
    job_type = "restaurant"


class RentalFactory(PostFactory):
    category = "rental"
    title = "朝南单间出租"
    rental_type = "shared"
    rent = 900


class ItemFactory(PostFactory):
    category = "item"
    title = "搬家出沙发"
    item_category = "other"
    price = 120


class HelpFactory(PostFactory):
    category = "help"
    title = "附近有会讲中文的儿科医生吗"


def create_jpeg(size=(64, 48), mode="RGB", **save_options):
    file = BytesIO()
    Image.new(mode, size).save(file, "JPEG", **save_options)
    file.name = "photo.jpg"
    file.seek(0)
    return file


def create_photo(uploader):
    return upload_photo(uploader=uploader, file=create_jpeg())
