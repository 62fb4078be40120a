import asyncio
import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime

import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.waiting import wait_until
from trachtblick.assistant.models import UserQuestionCounter


class BlockingLanguageModel:
    def __init__(self):
        self.pending_count = 0
        self.release_event = threading.Event()

    async def generate_answer(self, instructions, question):
        self.pending_count += 1
        while not self.release_event.is_set():
            await asyncio.sleep(0.01)
        return "Bald."


@pytest.fixture
def blocking_model(app):
    app.state.language_model = BlockingLanguageModel()
    return app.state.language_model


@pytest.fixture
def executor(blocking_model, client):
    with ThreadPoolExecutor(60) as executor:
        yield executor
        blocking_model.release_event.set()


@pytest.fixture
def exhausted_quota(session, user):
    session.add(UserQuestionCounter(user_id=user.id, day=date(2026, 4, 16), question_count=30))
    session.commit()


def test_31st_question_is_rejected(ask_question):
    for _ in range(30):
        ask_question().raise_for_status()

    response = ask_question()

    assert response.status_code == 429
    assert response.json()["code"] == "question_limit_reached"


def test_60_concurrent_questions_give_30_answers(ask_question, get_conversation):
    with ThreadPoolExecutor(60) as executor:
        responses = list(executor.map(ask_question, ["Wann?"] * 60))

    assert Counter(response.status_code for response in responses) == {200: 30, 429: 30}
    roles = [message["role"] for message in get_conversation()["messages"]]
    assert roles == ["user", "assistant"] * 30


@pytest.mark.usefixtures("exhausted_quota")
@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2026, 4, 16, 21, 59, tzinfo=UTC), 429),
        (datetime(2026, 4, 16, 22, 0, tzinfo=UTC), 200),
    ],
)
def test_limit_resets_at_midnight_in_berlin(ask_question, clock, now, expected_status):
    clock.now = now

    assert ask_question().status_code == expected_status


@pytest.mark.usefixtures("exhausted_quota")
def test_deleting_history_does_not_reset_limit(client, headers, ask_question):
    client.delete("/assistant/messages", headers=headers)

    assert ask_question().status_code == 429


def test_global_limit_holds_for_concurrent_users(app, session, settings, ask_question):
    settings.assistant_global_daily_limit = 5
    user_headers = [create_auth_headers(app, create_user(session)) for _ in range(12)]

    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(ask_question, ["Wann?"] * 12, user_headers))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 5, "assistant_capacity_reached": 7}


def test_global_refusal_does_not_count_for_user(settings, ask_question, get_conversation):
    settings.assistant_global_daily_limit = 0

    ask_question()

    assert get_conversation()["remainingQuestionCount"] == 30


def test_model_failure_counts_toward_neither_limit(app, settings, ask_question):
    settings.assistant_global_daily_limit = 1
    app.state.language_model.is_failing = True
    ask_question()
    app.state.language_model.is_failing = False

    response = ask_question()

    assert response.json()["remainingQuestionCount"] == 29


def test_pending_questions_hold_no_database_connection(
    app, blocking_model, executor, ask_question, get_conversation
):
    for _ in range(20):
        executor.submit(ask_question)

    wait_until(lambda: blocking_model.pending_count == 20)

    assert app.state.context.engine.pool.checkedout() == 0
    assert get_conversation()["remainingQuestionCount"] == 10


def test_account_deletion_during_model_call_gives_401(
    session, user, blocking_model, executor, ask_question
):
    pending_response = executor.submit(ask_question)
    wait_until(lambda: blocking_model.pending_count == 1)

    session.delete(user)
    session.commit()
    blocking_model.release_event.set()

    assert pending_response.result().status_code == 401
