"""Renders prompt.txt and the history as chat messages."""

import json
from pathlib import Path
from string import Template

from rest_framework.utils.encoders import JSONEncoder

from qiaolin.assistant.choices import Role
from qiaolin.assistant.interface import ModelInput, Turn
from qiaolin.assistant.output_schema import build_output_properties, build_output_schema
from qiaolin.cities.catalog import CityRecord

PROMPT_TEMPLATE = Template(Path(__file__).with_name("prompt.txt").read_text(encoding="utf-8"))


def build_messages(model_input: ModelInput) -> list[dict[str, str]]:
    """Return messages whose roles alternate from "user" on, as many chat templates require."""
    messages: list[dict[str, str]] = []
    for turn in [*model_input.history, Turn(Role.USER, model_input.message, output={})]:
        content = format_turn(turn, model_input.city)
        if messages and messages[-1]["role"] == turn.role:
            messages[-1]["content"] += f"\n{content}"
        elif messages or turn.role == Role.USER:
            messages.append({"role": turn.role, "content": content})
    return [{"role": "system", "content": build_system_prompt(model_input)}, *messages]


def build_system_prompt(model_input: ModelInput) -> str:
    city = model_input.city
    context = {
        "city": f"{city.name_en} ({city.name_zh}), {city.country_code}",
        "currency": city.currency,
        "districts": {
            district.name: " ".join([district.name_zh, *district.aliases])
            for district in city.districts
        },
        "today": f"{city.get_local_date():%Y-%m-%d %A}",
        "appLanguage": model_input.language,
        "userPosts": [
            {"id": post_id, "title": title}
            for post_id, title in model_input.own_titles_by_id.items()
        ],
    }
    return PROMPT_TEMPLATE.substitute(
        schema=encode_json(build_output_schema(city)), context=encode_json(context)
    )


def format_turn(turn: Turn, city: CityRecord) -> str:
    if turn.role == Role.USER:
        return turn.text
    names = [name for name in build_output_properties(city) if name in turn.output]
    return encode_json({name: turn.output[name] for name in names})


def encode_json(value: object) -> str:
    return json.dumps(value, cls=JSONEncoder, ensure_ascii=False, separators=(",", ":"))
