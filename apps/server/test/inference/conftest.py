import pytest

from test.inference.model_stub import serve_model_stub


@pytest.fixture
def model_stub(db, settings):
    with serve_model_stub(settings) as stub:
        yield stub
