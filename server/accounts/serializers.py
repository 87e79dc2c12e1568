from rest_framework import serializers

from common.fields import CodeField, EmailAddressField
from common.serializers import ApiSerializer


class UserSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = EmailAddressField()


class CodeRequestSerializer(ApiSerializer):
    email = EmailAddressField()


class SignInRequestSerializer(ApiSerializer):
    email = EmailAddressField()
    code = CodeField()


class SignInResultSerializer(ApiSerializer):
    token = serializers.CharField()
    user = UserSerializer()
