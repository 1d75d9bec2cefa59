from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from qiaolin.accounts.authentication import get_user
from qiaolin.accounts.models import UserStatus
from qiaolin.common.errors import ApiError, ErrorCode

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class IsSignedIn(BasePermission):
    """Requires a session, and refuses the writes of a suspended user."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        is_suspended = get_user(request).status == UserStatus.SUSPENDED
        if is_suspended and request.method not in SAFE_METHODS:
            raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "A suspended account cannot write.")
        return True


class IsSignedInOrReadOnly(IsSignedIn):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().has_permission(request, view)
