"""The production adapter, called through the API against a loopback server."""

import json
import logging
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
from pydantic import ValidationError

from dev.ports import find_free_port
from tests.apiaries.factories import BERN, create_apiary
from tests.grid.factories import publish_uniform_weather
from trachtblick.assistant.chat_completions import (
    AssistantSettings,
    ChatCompletionsModel,
    create_language_model,
)
from trachtblick.assistant.instructions import FIXED_INSTRUCTIONS


def encode_completion(content):
    return json.dumps({"choices": [{"message": {"content": content}}]}).encode()


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_path = self.path
        self.server.request_headers = self.headers
        self.server.request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.respond_event.wait()
        with suppress(ConnectionError):
            self.send_response(self.server.response_status)
            self.end_headers()
            self.wfile.write(self.server.response_body)


@pytest.fixture
def model_server(app):
    with ThreadingHTTPServer(("127.0.0.1", 0), CompletionHandler) as server:
        server.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        server.response_status = 200
        server.response_body = encode_completion(" In zehn Tagen.\n")
        server.respond_event = threading.Event()
        server.respond_event.set()
        app.state.language_model = create_language_model(
            AssistantSettings(
                assistant_base_url=server.base_url,
                assistant_model="test-model",
                assistant_api_key="test-key",
            )
        )
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.respond_event.set()
        server.shutdown()


def test_request_holds_only_instructions_question_and_home_gts(
    session, clock, user, model_server, ask_question
):
    publish_uniform_weather(session, clock.now, daily_mean_c=4)
    create_apiary(session, user, **BERN)
    create_apiary(session, user, is_home=True)
    ask_question("Eine frühere Frage")

    ask_question("Wann blüht der Raps?")

    assert model_server.request_body == {
        "model": "test-model",
        "max_tokens": 700,
        "messages": [
            {
                "role": "system",
                "content": f"{FIXED_INSTRUCTIONS}\n"
                "The current GTS at the user's home apiary is 330.",
            },
            {"role": "user", "content": "Wann blüht der Raps?"},
        ],
    }


def test_home_gts_is_rounded_as_in_the_app(session, clock, user, model_server, ask_question):
    publish_uniform_weather(session, clock.now, daily_mean_c=4.01)  # GTS 330.8
    create_apiary(session, user, is_home=True)

    ask_question()

    assert model_server.request_body["messages"][0]["content"].endswith("apiary is 331.")


def test_request_has_no_gts_without_home_apiary(model_server, ask_question):
    ask_question()

    assert model_server.request_body["messages"][0]["content"] == FIXED_INSTRUCTIONS


def test_request_has_no_gts_when_home_cell_has_no_data(session, user, model_server, ask_question):
    create_apiary(session, user, is_home=True)

    ask_question()

    assert model_server.request_body["messages"][0]["content"] == FIXED_INSTRUCTIONS


def test_request_uses_configured_path_and_key(model_server, ask_question):
    ask_question()

    assert model_server.request_path == "/v1/chat/completions"
    assert model_server.request_headers["Authorization"] == "Bearer test-key"


@pytest.mark.usefixtures("model_server")
def test_answer_is_stripped(ask_question):
    assert ask_question().json()["answer"] == "In zehn Tagen."


def test_long_answer_is_truncated(model_server, ask_question):
    model_server.response_body = encode_completion("a" * 5000)

    assert ask_question().json()["answer"] == "a" * 4000


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(500, encode_completion("Fehler"), id="server error"),
        pytest.param(200, b"<html>", id="not JSON"),
        pytest.param(200, b'{"choices": []}', id="no choice"),
        pytest.param(200, encode_completion(None), id="null answer"),
        pytest.param(200, encode_completion(" \n"), id="blank answer"),
        pytest.param(200, encode_completion("a\x00"), id="NUL character"),
        pytest.param(200, encode_completion("a" * 300_000), id="oversized"),
    ],
)
def test_unusable_response_gives_502(model_server, ask_question, status, body):
    model_server.response_status = status
    model_server.response_body = body

    assert ask_question().status_code == 502


def test_unreachable_model_gives_502(app, ask_question):
    base_url = f"http://127.0.0.1:{find_free_port()}/v1"
    app.state.language_model = create_language_model(
        AssistantSettings(assistant_base_url=base_url, assistant_model="test-model")
    )

    assert ask_question().status_code == 502


def test_timeout_gives_502(app, model_server, ask_question):
    model_server.respond_event.clear()
    app.state.language_model = ChatCompletionsModel(
        model_server.base_url, "test-model", None, timeout_seconds=0.1
    )

    assert ask_question().status_code == 502


def test_failure_log_omits_question(model_server, ask_question, caplog):
    caplog.set_level(logging.INFO)
    model_server.response_body = b'{"error": "Geheimfrage"}'

    ask_question("Geheimfrage")

    assert "The language model failed: ValidationError" in caplog.text
    assert "Geheimfrage" not in caplog.text


def test_no_settings_give_no_model():
    settings = AssistantSettings(assistant_base_url=None, assistant_model=None)

    assert create_language_model(settings) is None


def test_incomplete_settings_are_rejected():
    with pytest.raises(ValidationError, match="ASSISTANT_BASE_URL and ASSISTANT_MODEL"):
        AssistantSettings(assistant_base_url=None, assistant_model="test-model")


@pytest.mark.parametrize("api_key", ["test-key\n", "„test-key“"])
def test_api_key_that_is_invalid_in_a_header_is_rejected(api_key):
    with pytest.raises(ValidationError, match="must be printable ASCII"):
        AssistantSettings(assistant_api_key=api_key)
