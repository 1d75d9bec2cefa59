import pytest

from test.deployment.environment import build_environment, run_management_command


def test_deployment_check_is_clean():
    result = run_management_command(
        build_environment(), "check", "--deploy", "--fail-level=WARNING"
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "variable",
    [
        "SECRET_KEY",
        "ALLOWED_HOSTS",
        "PUBLIC_URL",
        "DATABASE_URL",
        "REDIS_URL",
        "EMAIL_URL",
        "DEFAULT_FROM_EMAIL",
        "TRUSTED_PROXY_COUNT",
    ],
)
def test_missing_required_variable_stops_the_server(variable):
    environment = build_environment()
    del environment[variable]

    result = run_management_command(environment, "check")

    assert result.returncode != 0
    assert f"Set the {variable} environment variable" in result.stderr
