from collections.abc import Callable
from functools import cache, cached_property
from typing import Any

from rest_framework import serializers

from qiaolin.common.casing import to_camel_case
from qiaolin.common.errors import ErrorCode


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Exposes snake_case fields as camelCase JSON. `validated_data` keeps snake_case keys."""

    def get_fields(self) -> "dict[str, serializers.Field[Any, Any, Any, Any]]":
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = f"get_{name}"
            fields[json_name] = field
        return fields


class RowSerializer(CamelCaseSerializer):
    """Gives DRF's output for an object with plain attributes, at a lower cost per field."""

    # These fields' values are already valid JSON.
    UNCONVERTED_FIELD_TYPES = (
        serializers.BooleanField,
        serializers.CharField,
        serializers.ChoiceField,
        serializers.IntegerField,
    )

    @cached_property
    def columns(self) -> list[tuple[str, str, Callable[[Any], Any] | None]]:
        """The JSON name, the source attribute and the conversion of each field."""
        return [
            (
                name,
                str(field.source),
                None if type(field) in self.UNCONVERTED_FIELD_TYPES else field.to_representation,
            )
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        data = {}
        for name, source, convert_value in self.columns:
            value = instance if source == "*" else getattr(instance, source)
            data[name] = convert_value(value) if convert_value and value is not None else value
        return data


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class ErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()

    def get_fields(self) -> "dict[str, serializers.Field[Any, Any, Any, Any]]":
        # A class attribute named `fields` would shadow Serializer.fields.
        error_codes = serializers.ListField(child=serializers.CharField())
        return super().get_fields() | {
            "fields": serializers.DictField(child=error_codes, required=False)
        }


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: object, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated `data`, or raise DRF's ValidationError."""
    return dict(get_serializer(serializer_class, partial=partial).run_validation(data))


def serialize_output(
    serializer_class: type[serializers.Serializer[Any]], instance: object
) -> dict[str, Any]:
    return get_serializer(serializer_class).to_representation(instance)


@cache
def get_serializer(
    serializer_class: type[serializers.Serializer[Any]], *, partial: bool = False
) -> serializers.Serializer[Any]:
    """Return a shared instance that holds no data. Building its fields costs more than using it."""
    return serializer_class(partial=partial)
