from django.http import HttpRequest
from django.utils.translation.trans_real import parse_accept_lang_header

from qiaolin.common.languages import UiLanguage


def get_page_language(request: HttpRequest) -> UiLanguage:
    """Return the first supported language of `?lang` and Accept-Language, or else Chinese."""
    accepted_languages = parse_accept_lang_header(request.headers.get("Accept-Language", ""))
    for tag in [request.GET.get("lang", ""), *(tag for tag, _quality in accepted_languages)]:
        code = tag.lower().partition("-")[0]
        if code in UiLanguage.values:
            return UiLanguage(code)
    return UiLanguage.CHINESE
