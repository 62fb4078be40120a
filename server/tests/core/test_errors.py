from fastapi.testclient import TestClient


def test_unknown_path_returns_error_format(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


def test_unexpected_error_returns_error_format(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "The request failed."}
