from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from qiaolin.accounts.sessions import create_session


def create_client(user):
    """Return an API client that is signed in as `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user=user)}")
    return client


def get_error(response):
    """Return the status and the reason code of an error response."""
    return response.status_code, response.json()["code"]


def get_titles(response):
    return [card["title"] for card in response.json()["results"]]


def run_in_parallel(functions):
    """Start `functions` together, each on its own connection, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
