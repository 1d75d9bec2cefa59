"""Two server processes on `config.settings`, over PostgreSQL, Redis, S3 (moto) and SMTP."""

import email
import email.policy
import os
from contextlib import ExitStack
from types import SimpleNamespace
from urllib.parse import quote, urlsplit

import boto3
import httpx
import pytest
from aiosmtpd.controller import Controller
from django.db import connection
from moto.server import ThreadedMotoServer

from dev.processes import LOOPBACK, find_free_port, run_api_server
from qiaolin.accounts.sessions import create_session
from test.deployment.environment import BUCKET, S3_CREDENTIAL, build_environment
from test.deployment.proxy import create_proxy


@pytest.fixture(scope="package")
def database_proxy(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        connection.ensure_connection()
    info = connection.connection.info
    with create_proxy(info.host, info.port) as proxy:
        credentials = f"{quote(info.user)}:{quote(info.password, safe='')}"
        proxy.url = f"postgresql://{credentials}@{LOOPBACK}:{proxy.port}/{info.dbname}"
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy():
    if not os.environ["REDIS_URL"]:
        pytest.skip("The multi-process tests need REDIS_URL.")
    url = urlsplit(os.environ["REDIS_URL"])
    with create_proxy(url.hostname, url.port or 6379) as proxy:
        credentials = "".join(url.netloc.rpartition("@")[:2])
        proxy.url = f"redis://{credentials}{LOOPBACK}:{proxy.port}{url.path}"
        yield proxy


class Inbox(list):
    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook)
        self.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture(scope="package")
def inbox():
    return Inbox()


@pytest.fixture(scope="package")
def smtp_proxy(inbox):
    server = Controller(inbox, hostname=LOOPBACK, port=find_free_port(), ready_timeout=30)
    server.start()
    with create_proxy(LOOPBACK, server.port) as proxy:
        yield proxy
    server.stop()


@pytest.fixture(scope="package")
def s3_port():
    port = find_free_port()
    server = ThreadedMotoServer(LOOPBACK, port, verbose=False)
    server.start()
    yield port
    server.stop()


@pytest.fixture(scope="package")
def bucket(s3_port):
    session = boto3.Session(S3_CREDENTIAL, S3_CREDENTIAL, region_name="us-east-1")
    return session.resource("s3", endpoint_url=f"http://{LOOPBACK}:{s3_port}").create_bucket(
        Bucket=BUCKET
    )


@pytest.fixture(scope="package")
def s3_proxy(s3_port, bucket):
    with create_proxy(LOOPBACK, s3_port) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def model_proxy(make_httpserver):
    with create_proxy(make_httpserver.host, make_httpserver.port) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def environment(redis_proxy, database_proxy, smtp_proxy, s3_proxy, model_proxy):
    return build_environment(
        DATABASE_URL=database_proxy.url,
        REDIS_URL=redis_proxy.url,
        EMAIL_URL=f"smtp://{LOOPBACK}:{smtp_proxy.port}",
        S3_ENDPOINT_URL=f"http://{LOOPBACK}:{s3_proxy.port}",
        CHAT_BASE_URL=f"http://{LOOPBACK}:{model_proxy.port}/v1",
        CHAT_MODEL="test-model",
    )


@pytest.fixture(scope="package")
def servers(environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("deployment") / "servers.log"
    ports = []
    with log_path.open("a") as log_file, ExitStack() as stack:
        for _ in range(2):
            ports.append(find_free_port())
            stack.enter_context(run_api_server(ports[-1], environment, log_file))
        yield SimpleNamespace(ports=ports, log_path=log_path)


def create_http_client(port):
    """Return a client that acts as the proxy in front of the server on `port`."""
    headers = {"X-Forwarded-Proto": "https"}
    return httpx.Client(
        base_url=f"http://{LOOPBACK}:{port}", headers=headers, timeout=30, trust_env=False
    )


@pytest.fixture
def first_server(servers, transactional_db):
    with create_http_client(servers.ports[0]) as client:
        yield client


@pytest.fixture
def second_server(servers, transactional_db):
    with create_http_client(servers.ports[1]) as client:
        yield client


@pytest.fixture
def authorization(transactional_db, user):
    return {"Authorization": f"Bearer {create_session(user=user)}"}
