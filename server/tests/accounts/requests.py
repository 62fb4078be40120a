import re

EMAIL = "imkerin@example.org"
PASSWORD = "lindenhonig"
NEW_PASSWORD = "robinienhonig"


def register_account(client, email=EMAIL, password=PASSWORD, **fields):
    return client.post("/auth/register", json={"email": email, "password": password, **fields})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_reset(client, email=EMAIL):
    return client.post("/auth/forgot", json={"email": email})


def reset_password(client, code, email=EMAIL, password=NEW_PASSWORD):
    return client.post("/auth/reset", json={"email": email, "code": code, "password": password})


def get_auth_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['accessToken']}"}


def extract_code(mail):
    return re.search(r"^\d{8}$", mail.content.text, re.MULTILINE).group()
