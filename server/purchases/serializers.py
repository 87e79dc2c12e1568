from rest_framework import serializers

from common.serializers import ApiSerializer
from purchases.models import Store

MAX_PROOF_LENGTH = 16 * 1024


class NewPurchaseSerializer(ApiSerializer):
    store = serializers.ChoiceField(Store.choices)
    proof = serializers.CharField(
        max_length=MAX_PROOF_LENGTH,
        help_text="Apple's signed transaction (JWS) or Google's purchase token.",
    )
