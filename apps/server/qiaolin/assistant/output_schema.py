"""The JSON schema of the model's output.

It is one flat object, because llama.cpp and vLLM do not enforce unions or conditionals.
"""

from qiaolin.assistant.choices import Intent
from qiaolin.assistant.typed_contacts import CONTACT_PROPERTIES
from qiaolin.cities.catalog import CityRecord
from qiaolin.posts import choices

STRING = {"type": "string"}
NUMBER = {"type": "number"}


def build_output_schema(city: CityRecord) -> dict[str, object]:
    return {
        "type": "object",
        "properties": build_output_properties(city),
        "required": ["intent"],
        "additionalProperties": False,
    }


def build_output_properties(city: CityRecord) -> dict[str, object]:
    """Return the properties in the order in which a constrained model has to write them."""
    district_names = [district.name for district in city.districts]
    return {
        "intent": {"enum": Intent.values},
        "isRevision": {"type": "boolean"},
        "category": {"enum": choices.Category.values},
        "listingType": {"enum": choices.ListingType.values},
        "jobType": {"enum": choices.JobType.values},
        "rentalType": {"enum": choices.RentalType.values},
        "itemCategory": {"enum": choices.ItemCategory.values},
        **({"district": {"enum": district_names}} if district_names else {}),
        "employment": {"enum": choices.Employment.values},
        "includesLodging": {"type": "boolean"},
        "q": STRING,
        "minPrice": NUMBER,
        "maxPrice": NUMBER,
        "priceUnit": {"enum": choices.PriceUnit.values},
        "title": STRING,
        "body": STRING,
        "payAmount": NUMBER,
        "payUnit": {"enum": choices.PayUnit.values},
        "rent": NUMBER,
        "rentUnit": {"enum": choices.RentUnit.values},
        "bedrooms": {"type": "integer"},
        "availableFrom": STRING,
        "price": NUMBER,
        "condition": {"enum": choices.Condition.values},
        **dict.fromkeys(CONTACT_PROPERTIES, STRING),
        "postId": STRING,
        "text": STRING,
    }
