"""A user's stored conversation."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from trachtblick.accounts.models import User
from trachtblick.accounts.tokens import UnauthorizedError
from trachtblick.assistant.models import ChatMessage, ChatRole
from trachtblick.core.errors import ApiError
from trachtblick.feedback.models import Feedback

HISTORY_MESSAGE_LIMIT = 200


def list_messages(session: Session, user_id: UUID) -> list[ChatMessage]:
    """Return the latest `HISTORY_MESSAGE_LIMIT` messages, oldest first."""
    newest_first = session.exec(
        select(ChatMessage)
        .where(ChatMessage.user_id == user_id)
        .order_by(col(ChatMessage.sequence_number).desc())
        .limit(HISTORY_MESSAGE_LIMIT)
    ).all()
    return list(reversed(newest_first))


def store_exchange(
    session: Session, user_id: UUID, question: str, answer: str, now: datetime
) -> list[ChatMessage]:
    # The lock keeps concurrent exchanges from interleaving. The row is gone if the account was
    # deleted during the model call.
    if session.get(User, user_id, with_for_update={"key_share": True}) is None:
        raise UnauthorizedError
    messages = [
        ChatMessage(user_id=user_id, role=ChatRole.USER, text=question, created_at=now),
        ChatMessage(user_id=user_id, role=ChatRole.ASSISTANT, text=answer, created_at=now),
    ]
    session.add_all(messages)
    return messages


def delete_messages(session: Session, user_id: UUID) -> None:
    session.exec(delete(ChatMessage).where(col(ChatMessage.user_id) == user_id))


def store_answer_report(
    session: Session, user_id: UUID, message_id: UUID, app_version: str, now: datetime
) -> None:
    """Store an answer and its question as feedback, unless it is already reported."""
    answer = session.get(ChatMessage, message_id, with_for_update=True)
    if answer is None or answer.user_id != user_id or answer.role != ChatRole.ASSISTANT:
        raise ApiError(404, "not_found", f"No answer has the id {message_id}.")
    if answer.is_reported:
        return
    question = session.exec(
        select(ChatMessage.text)
        .where(ChatMessage.user_id == user_id)
        .where(col(ChatMessage.sequence_number) < answer.sequence_number)
        .order_by(col(ChatMessage.sequence_number).desc())
        .limit(1)
    ).one()
    text = f"Reported assistant answer\n\nQuestion: {question}\n\nAnswer: {answer.text}"
    session.add(Feedback(user_id=user_id, text=text, app_version=app_version, created_at=now))
    answer.is_reported = True
