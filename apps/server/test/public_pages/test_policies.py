import pytest
from django.utils.html import escape

from qiaolin.common.languages import UiLanguage
from qiaolin.public_pages.policy_views import POLICIES


@pytest.mark.parametrize("name", ["privacy", "rules", "safety", "delete-account"])
@pytest.mark.parametrize("language", UiLanguage.values)
def test_page_shows_every_point_of_its_policy(client, name, language):
    page = client.get(f"/{name}", {"lang": language}).text

    sections = POLICIES["documents"][name]["sections"].values()
    points = [point[language] for section in sections for point in section["points"]]
    assert [point for point in points if escape(point) not in page] == []


def test_page_follows_the_browser_language(client):
    response = client.get("/privacy", headers={"Accept-Language": "es-ES,es;q=0.9"})

    assert "<h1>Aviso de privacidad</h1>" in response.text
    assert "Accept-Language" in response["Vary"]


def test_page_links_to_support(client, settings):
    settings.SUPPORT_EMAIL = "help@example.com"

    assert 'href="mailto:help@example.com"' in client.get("/delete-account").text


def test_page_has_no_support_link_without_an_address(client, settings):
    settings.SUPPORT_EMAIL = ""

    response = client.get("/delete-account")

    assert response.status_code == 200
    assert "mailto:" not in response.text
