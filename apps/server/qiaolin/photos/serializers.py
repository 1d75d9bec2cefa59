from rest_framework import serializers

from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.photos import keys


class PhotoUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField(allow_empty_file=True)


class PhotoSerializer(CamelCaseSerializer):
    """A photo key with its URLs."""

    key = serializers.CharField(source="*")
    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    def get_url(self, key: str) -> str:
        return keys.get_photo_url(key)

    def get_thumbnail_url(self, key: str) -> str:
        return keys.get_thumbnail_url(key)
