"""Schemathesis sends generated requests, valid and invalid, to every route of openapi.yaml."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from config.asgi import django_application
from dev.processes import SERVER_DIRECTORY
from qiaolin.accounts.sessions import create_session

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.yaml", config=schemathesis.Config(seed=1)
)
schema.app = django_application


@pytest.fixture
def token(transactional_db, user):
    return create_session(user=user)


@schema.parametrize()
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_response_is_within_the_schema(case, token, path_parameters):
    case.path_parameters = {name: path_parameters[name] for name in case.path_parameters or {}}

    # Schemathesis's WSGI transport does not decompress responses.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}
    response = case.call(headers=headers)

    assert response.status_code != 500
    case.validate_response(response, checks=[content_type_conformance, response_schema_conformance])
