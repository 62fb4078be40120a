import pytest
from sqlmodel import select

from dev.language_model import CANNED_ANSWER
from tests.accounts.factories import create_auth_headers, create_user
from trachtblick.assistant import history
from trachtblick.feedback.models import Feedback


@pytest.fixture
def other_headers(app, session):
    return create_auth_headers(app, create_user(session))


def report_message(client, headers, message):
    path = f"/assistant/messages/{message['id']}/report"
    return client.post(path, json={"appVersion": "1.0.0"}, headers=headers)


def list_texts(conversation):
    return [message["text"] for message in conversation["messages"]]


def test_question_returns_answer_and_remaining_count(ask_question):
    body = ask_question().json()

    assert (body["answer"], body["remainingQuestionCount"]) == (CANNED_ANSWER, 29)


@pytest.mark.parametrize("question", ["", " \n ", "a" * 1001, "a\x00b"])
def test_invalid_question_is_rejected(ask_question, question):
    assert ask_question(question).status_code == 422


def test_model_failure_gives_502_and_stores_nothing(app, ask_question, get_conversation):
    app.state.language_model.is_failing = True

    response = ask_question()

    assert (response.status_code, response.json()["code"]) == (502, "assistant_failed")
    assert get_conversation()["messages"] == []


def test_assistant_is_unavailable_without_model(app, ask_question, get_conversation):
    app.state.language_model = None

    response = ask_question()

    assert (response.status_code, response.json()["code"]) == (503, "assistant_unavailable")
    assert get_conversation()["isAvailable"] is False


def test_history_lists_latest_messages_oldest_first(monkeypatch, ask_question, get_conversation):
    monkeypatch.setattr(history, "HISTORY_MESSAGE_LIMIT", 4)

    for question in ("Eins?", "Zwei?", "Drei?"):
        ask_question(question)

    assert list_texts(get_conversation()) == ["Zwei?", CANNED_ANSWER, "Drei?", CANNED_ANSWER]


def test_deleting_history_affects_only_its_owner(
    client, headers, other_headers, ask_question, get_conversation
):
    ask_question("Meine?")
    ask_question("Fremde?", other_headers)

    client.delete("/assistant/messages", headers=headers)

    assert list_texts(get_conversation()) == []
    assert list_texts(get_conversation(other_headers)) == ["Fremde?", CANNED_ANSWER]


def test_report_stores_question_and_answer_as_feedback(client, headers, session, ask_question):
    _, answer = ask_question("Eins?").json()["messages"]
    ask_question("Zwei?")

    report_message(client, headers, answer)

    assert session.exec(select(Feedback.text, Feedback.app_version)).one() == (
        f"Reported assistant answer\n\nQuestion: Eins?\n\nAnswer: {CANNED_ANSWER}",
        "1.0.0",
    )


def test_repeated_report_is_stored_once(client, headers, session, ask_question):
    _, answer = ask_question().json()["messages"]
    report_message(client, headers, answer)

    response = report_message(client, headers, answer)

    assert response.status_code == 204
    assert len(session.exec(select(Feedback)).all()) == 1


def test_report_rejects_answer_of_another_user(client, other_headers, ask_question):
    _, answer = ask_question().json()["messages"]

    assert report_message(client, other_headers, answer).status_code == 404


def test_report_rejects_question(client, headers, ask_question):
    question, _ = ask_question().json()["messages"]

    assert report_message(client, headers, question).status_code == 404
