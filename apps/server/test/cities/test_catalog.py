import json
import re
from collections import Counter
from datetime import UTC, datetime
from itertools import groupby
from zoneinfo import ZoneInfo

from django.utils.text import slugify

from qiaolin.cities.catalog import CITIES_PATH, load_cities
from qiaolin.cities.models import City
from qiaolin.search.normalizer import split_units

CITIES = list(load_cities().values())
MAX_SOLAR_OFFSET_HOURS = 2


def get_solar_offset_hours(city):
    local_time = datetime(2027, 1, 15, tzinfo=UTC).astimezone(ZoneInfo(city.time_zone))
    standard_offset = local_time.utcoffset() - local_time.dst()
    return abs(standard_offset.total_seconds() / 3600 - city.lng / 15)


def test_route_returns_the_data_file(guest_client):
    assert guest_client.get("/cities").json() == json.loads(CITIES_PATH.read_bytes())


def test_migration_stores_every_city(db):
    assert set(City.objects.values_list("id", flat=True)) == set(load_cities())


def test_at_least_120_cities_are_bundled():
    assert len(CITIES) >= 120


def test_at_least_30_cities_have_districts():
    assert sum(bool(city.districts) for city in CITIES) >= 30


def test_id_is_the_country_and_english_name():
    assert [city.id for city in CITIES] == [
        slugify(f"{city.country_code} {city.name_en}") for city in CITIES
    ]


def test_cities_of_a_country_are_adjacent_and_share_a_currency():
    runs = [key for key, _ in groupby(CITIES, lambda city: (city.country_code, city.currency))]

    assert len(runs) == len({city.country_code for city in CITIES})


def test_currency_is_a_three_letter_code():
    assert [city.id for city in CITIES if not re.fullmatch("[A-Z]{3}", city.currency)] == []


def test_time_zone_agrees_with_longitude():
    assert [
        city.id for city in CITIES if get_solar_offset_hours(city) > MAX_SOLAR_OFFSET_HOURS
    ] == []


def test_name_or_alias_belongs_to_one_district_of_a_city():
    name_counts = Counter(
        (city.id, name)
        for city in CITIES
        for district in city.districts
        for name in set(map(split_units, (district.name, district.name_zh, *district.aliases)))
    )

    assert [name for name, count in name_counts.items() if count > 1] == []
