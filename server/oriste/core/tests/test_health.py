def test_healthy_server_answers_200(client):
    assert client.get("/health").status_code == 200


def test_unreachable_redis_is_named(client, settings, unused_tcp_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unused_tcp_port}"

    response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": True, "redis": False})
