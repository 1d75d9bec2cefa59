from dev.keyword_assistant.parser import ParsedMessage
from qiaolin.assistant.interface import ModelOutput
from qiaolin.posts.choices import Category, PriceUnit
from qiaolin.posts.filters import MAX_QUERY_LENGTH, PRICE_UNITS_BY_CATEGORY
from qiaolin.posts.rules import MAX_AMOUNT

# Pay below this amount, without a unit, is read as hourly.
MAX_HOURLY_PAY = 100


def build_search(message: ParsedMessage, previous_search: ModelOutput) -> ModelOutput:
    """Return `previous_search`, which may be empty, narrowed by `message`."""
    category = message.category or previous_search.get("category")
    fields = message.get_fields(category)
    search = previous_search | fields | {"intent": "search", "category": category}

    if message.keyword or fields.keys() & {"jobType", "itemCategory"}:
        search["q"] = message.keyword
    elif category in (None, Category.ITEM, Category.HELP) and not previous_search:
        search["q"] = " ".join(message.unknown_words)[:MAX_QUERY_LENGTH]

    if "price" in fields:
        search["maxPrice"] = fields["price"]
    elif message.amounts and category in PRICE_UNITS_BY_CATEGORY:
        search |= build_price_range(message, category)
        search["priceUnit"] = select_price_unit(message, category, previous_search)
    return search


def build_price_range(message: ParsedMessage, category: str) -> ModelOutput:
    amounts = [min(amount, MAX_AMOUNT) for amount in message.amounts]
    if len(amounts) > 1:
        return {"minPrice": min(amounts), "maxPrice": max(amounts)}
    is_pay = category == Category.JOB
    if message.has_cue("minimum") or (is_pay and not message.has_cue("maximum")):
        return {"minPrice": amounts[0], "maxPrice": None}
    return {"minPrice": None, "maxPrice": amounts[0]}


def select_price_unit(
    message: ParsedMessage, category: str, previous_search: ModelOutput
) -> str | None:
    if message.unit in PRICE_UNITS_BY_CATEGORY[category]:
        return message.unit
    if category == Category.JOB:
        return PriceUnit.HOUR if max(message.amounts) < MAX_HOURLY_PAY else PriceUnit.MONTH
    return previous_search.get("priceUnit")
