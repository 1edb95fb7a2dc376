from rest_framework import serializers

from wrenchline.accounts.models import User
from wrenchline.core.fields import IdField, OrganisationRelatedField
from wrenchline.core.limits import MAX_CODE_LENGTH, MAX_NAME_LENGTH
from wrenchline.core.serializers import ApiSerializer
from wrenchline.lifecycle.retirement import ChildAction, OrderAction
from wrenchline.plans.serializers import validate_active_user


class DeactivationSerializer(ApiSerializer):
    reassign_to = OrganisationRelatedField(
        queryset=User.objects.all(),
        validators=[validate_active_user],
        required=False,
        allow_null=True,
        help_text="Takes over unfinished orders and plans. Null unassigns them. Absent, they stay.",
    )


class RetirementSerializer(ApiSerializer):
    children = serializers.ChoiceField(ChildAction.choices, source="child_action")
    orders = serializers.ChoiceField(OrderAction.choices, source="order_action")


class DuplicationSerializer(ApiSerializer):
    id = IdField(required=False)
    code = serializers.CharField(max_length=MAX_CODE_LENGTH)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
