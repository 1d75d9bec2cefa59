"""The bundled metro areas. cities.json is the source for the database and for the app."""

import json
from dataclasses import dataclass
from datetime import date
from functools import cache
from pathlib import Path
from zoneinfo import ZoneInfo

from django.utils import timezone

CITIES_PATH = Path(__file__).with_name("cities.json")


@dataclass(frozen=True)
class District:
    name: str
    name_zh: str
    aliases: tuple[str, ...]


@dataclass(frozen=True)
class CityRecord:
    id: str
    name_zh: str
    name_en: str
    name_es: str
    country_code: str
    currency: str
    time_zone: str
    lat: float
    lng: float
    aliases: tuple[str, ...]
    districts: tuple[District, ...]

    def has_district(self, name: str) -> bool:
        return any(district.name == name for district in self.districts)

    def get_local_date(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))


@cache
def load_cities() -> dict[str, CityRecord]:
    """Return every city by id, in the order of the data file."""
    return {
        entry["id"]: CityRecord(
            id=entry["id"],
            name_zh=entry["nameZh"],
            name_en=entry["nameEn"],
            name_es=entry["nameEs"],
            country_code=entry["countryCode"],
            currency=entry["currency"],
            time_zone=entry["timeZone"],
            lat=entry["lat"],
            lng=entry["lng"],
            aliases=tuple(entry["aliases"]),
            districts=tuple(
                District(district["name"], district["nameZh"], tuple(district["aliases"]))
                for district in entry["districts"]
            ),
        )
        for entry in json.loads(CITIES_PATH.read_bytes())
    }


def get_city(city_id: str) -> CityRecord:
    return load_cities()[city_id]
