def test_unknown_path_returns_error_format(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}
