from rest_framework import serializers

from qiaolin.cities.catalog import load_cities
from qiaolin.common.serializers import CamelCaseSerializer


class CityIdField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        city_id = super().to_internal_value(data)
        if city_id not in load_cities():
            raise serializers.ValidationError("Unknown city id.", code="unknown_city")
        return city_id


class DistrictSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    name_zh = serializers.CharField()
    aliases = serializers.ListField(child=serializers.CharField())


class CitySerializer(CamelCaseSerializer):
    id = serializers.CharField()
    name_zh = serializers.CharField()
    name_en = serializers.CharField()
    name_es = serializers.CharField()
    country_code = serializers.CharField()
    currency = serializers.CharField()
    time_zone = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    aliases = serializers.ListField(child=serializers.CharField())
    districts = DistrictSerializer(many=True)
