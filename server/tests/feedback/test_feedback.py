from datetime import date, timedelta

import pytest

from tests.accounts.factories import create_auth_headers, create_user
from trachtblick.feedback.report import print_feedback


@pytest.fixture
def send_feedback(app, client, session):
    headers = create_auth_headers(app, create_user(session, email="imkerin@example.org"))
    return lambda text: client.post(
        "/feedback", json={"text": text, "appVersion": "1.2.0"}, headers=headers
    )


def test_operator_reads_text_sender_and_version(send_feedback, session, capsys):
    send_feedback("Bitte Phacelia ergänzen.\nDanke!")

    print_feedback(session, since=None)

    assert capsys.readouterr().out == (
        "2026-04-16 09:00  imkerin@example.org  app 1.2.0\n"
        "    Bitte Phacelia ergänzen.\n"
        "    Danke!\n"
    )


def test_report_omits_feedback_before_the_given_date(send_feedback, session, clock, capsys):
    send_feedback("older")
    clock.now += timedelta(days=1)
    send_feedback("newer")

    print_feedback(session, since=date(2026, 4, 17))

    assert capsys.readouterr().out.splitlines()[1:] == ["    newer"]


def test_report_removes_terminal_control_characters(send_feedback, session, capsys):
    send_feedback("a\x1b[2Jb")

    print_feedback(session, since=None)

    assert capsys.readouterr().out.splitlines()[1:] == ["    a[2Jb"]


@pytest.mark.parametrize(
    ("text", "status_code"),
    [("ä" * 2000, 204), ("ä" * 2001, 422), (" \n", 422), ("a\x00", 422)],
    ids=["2000 characters", "2001 characters", "blank", "NUL"],
)
def test_text_is_validated(send_feedback, text, status_code):
    assert send_feedback(text).status_code == status_code


def test_21st_feedback_in_an_hour_is_refused(send_feedback):
    assert [send_feedback("text").status_code for _ in range(21)] == [204] * 20 + [429]
