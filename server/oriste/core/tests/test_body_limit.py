import httpx
import pytest

from oriste.core.body_limit import limit_body_size
from oriste.core.tests.responses import get_error_code


async def accept_request(scope, receive, send):
    await send({"type": "http.response.start", "status": 204})
    await send({"type": "http.response.body"})


@pytest.fixture
async def limited_client(settings):
    settings.MAX_BODY_BYTES = 10
    settings.LARGE_BODY_PATHS = {"/large": 100}
    transport = httpx.ASGITransport(limit_body_size(accept_request))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_status"),
    [("/", 10, 204), ("/", 11, 413), ("/large", 100, 204), ("/large", 101, 413)],
)
async def test_body_over_the_paths_limit_is_refused(limited_client, path, byte_count, expected_status):
    assert (await limited_client.post(path, content=b"x" * byte_count)).status_code == expected_status


async def test_body_of_unknown_length_is_refused(limited_client):
    async def generate_chunks():
        yield b"x"

    assert get_error_code(await limited_client.post("/", content=generate_chunks())) == "length_required"
