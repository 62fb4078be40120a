def test_imprint_comes_from_the_settings(client, settings):
    settings.imprint_name = "Beispiel e. V."
    settings.imprint_email = "post@example.org"

    assert client.get("/imprint").json() == {
        "name": "Beispiel e. V.",
        "address": None,
        "email": "post@example.org",
    }
