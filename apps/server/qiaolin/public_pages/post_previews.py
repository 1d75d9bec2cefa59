"""What the share page shows of a post. The template never receives the post itself."""

from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import urljoin

from django.conf import settings
from django.templatetags.static import static
from django.utils.text import Truncator

from qiaolin.cities.catalog import get_city
from qiaolin.common.contact_masking import mask_contacts
from qiaolin.common.languages import UiLanguage
from qiaolin.photos.keys import get_photo_url
from qiaolin.posts import labels
from qiaolin.posts.choices import Category
from qiaolin.posts.labels import Label
from qiaolin.posts.models import Post

MAX_DESCRIPTION_LENGTH = 120
# A link travels between countries, so every other currency shows its ISO code.
SYMBOL_BY_CURRENCY = {"USD": "$", "EUR": "€", "GBP": "£"}
SPANISH_SEPARATORS = str.maketrans(",.", ".,")


@dataclass(frozen=True)
class PostPreview:
    title: str
    body: str
    price: str
    price_unit: str
    region: str
    tags: list[str]
    photo_urls: list[str]

    @property
    def description(self) -> str:
        """The line below the title on a messenger's link card."""
        parts = [self.price + self.price_unit, self.region, " ".join(self.body.split())]
        return Truncator(" · ".join(filter(None, parts))).chars(MAX_DESCRIPTION_LENGTH)

    @property
    def image_url(self) -> str:
        """The picture on a messenger's link card."""
        if self.photo_urls:
            return self.photo_urls[0]
        return urljoin(settings.PUBLIC_URL, static("public_pages/logo.jpg"))


def build_post_preview(post: Post, language: UiLanguage) -> PostPreview:
    unit = post.rent_unit if post.pay_amount is None else post.pay_unit
    return PostPreview(
        title=mask_contacts(post.title, wechat_id=post.contact_wechat),
        body=mask_contacts(post.body, wechat_id=post.contact_wechat),
        price=format_price(post, language),
        price_unit=labels.UNIT_SUFFIX_LABELS[unit].get_text(language) if unit else "",
        region=build_region_label(post).get_text(language),
        tags=[label.get_text(language) for label in build_tag_labels(post)],
        photo_urls=[get_photo_url(key) for key in post.photos],
    )


def format_price(post: Post, language: UiLanguage) -> str:
    if post.price == 0:
        return labels.FREE_LABEL.get_text(language)
    if post.amount is not None:
        return format_money(post.amount, post.currency, language)
    return labels.NEGOTIABLE_LABEL.get_text(language) if post.category == Category.JOB else ""


def format_money(amount: Decimal, currency: str, language: UiLanguage) -> str:
    number = f"{amount:,.2f}".removesuffix(".00")
    if currency == "EUR" and language == UiLanguage.SPANISH:
        return f"{number.translate(SPANISH_SEPARATORS)} €"
    return SYMBOL_BY_CURRENCY.get(currency, f"{currency} ") + number


def build_region_label(post: Post) -> Label:
    city = get_city(post.city_id)
    for district in city.districts:
        if district.name == post.district:
            return Label(
                f"{city.name_zh} {district.name_zh}",
                f"{district.name}, {city.name_en}",
                f"{district.name}, {city.name_es}",
            )
    return Label(city.name_zh, city.name_en, city.name_es)


def build_tag_labels(post: Post) -> list[Label]:
    if post.subtype is None:
        return [labels.CATEGORY_LABELS[post.category]]
    tags = [
        labels.LISTING_TYPE_LABELS[post.category][post.listing_type],
        labels.SUBTYPE_LABELS[post.subtype],
    ]
    if post.employment:
        tags.append(labels.EMPLOYMENT_LABELS[post.employment])
    if post.includes_lodging:
        tags.append(labels.LODGING_LABEL)
    if post.bedrooms is not None:
        tags.append(labels.build_bedrooms_label(post.bedrooms))
    if post.condition:
        tags.append(labels.CONDITION_LABELS[post.condition])
    return tags
