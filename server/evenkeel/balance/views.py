from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.balance.selectors import compute_week_balance
from evenkeel.balance.serializers import WeekBalanceSerializer
from evenkeel.core.serializers import WeekQuerySerializer
from evenkeel.core.views import ApiView


class BalanceView(ApiView):
    @extend_schema(parameters=[WeekQuerySerializer], responses=WeekBalanceSerializer)
    def get(self, request: Request) -> Response:
        balance = compute_week_balance(viewer=self.user, **self.read_query(WeekQuerySerializer))
        return Response(self.serialize(WeekBalanceSerializer, balance))
