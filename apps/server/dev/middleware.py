from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin


class RequestOriginMiddleware(MiddlewareMixin):
    """Rewrites PUBLIC_URL to the origin that the client used: a phone cannot reach localhost."""

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        if response.get("Content-Type", "").startswith(("application/json", "text/html")):
            origin = f"{request.scheme}://{request.get_host()}"
            response.content = response.content.replace(
                settings.PUBLIC_URL.encode(), origin.encode()
            )
        return response
