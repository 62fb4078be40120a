"""The daily question limits.

A question is counted before the model call and subtracted again if the call fails. Both
operations lock the user's counter before the global one, so they cannot deadlock.
"""

from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, update

from trachtblick.assistant.models import GlobalQuestionCounter, UserQuestionCounter
from trachtblick.core.errors import ApiError

USER_DAILY_LIMIT = 30


def increment_counter(
    session: Session, counter: type[UserQuestionCounter | GlobalQuestionCounter], **key: UUID | date
) -> int:
    """Return the new count. The row stays locked until the transaction ends."""
    statement = (
        insert(counter)
        .values(**key, question_count=1)
        .on_conflict_do_update(
            index_elements=list(key), set_={"question_count": counter.question_count + 1}
        )
        .returning(col(counter.question_count))
    )
    return session.connection().execute(statement).scalar_one()


def decrement_counter(
    session: Session, counter: type[UserQuestionCounter | GlobalQuestionCounter], **key: UUID | date
) -> None:
    session.exec(update(counter).filter_by(**key).values(question_count=counter.question_count - 1))


def reserve_question(session: Session, user_id: UUID, day: date, global_limit: int) -> None:
    """Count one question. Over a limit, raise 429; the caller must then not commit."""
    if increment_counter(session, UserQuestionCounter, user_id=user_id, day=day) > USER_DAILY_LIMIT:
        raise ApiError(429, "question_limit_reached", "Limit reached, try tomorrow")
    if increment_counter(session, GlobalQuestionCounter, day=day) > global_limit:
        raise ApiError(429, "assistant_capacity_reached", "The global daily limit is reached.")


def release_question(session: Session, user_id: UUID, day: date) -> None:
    decrement_counter(session, UserQuestionCounter, user_id=user_id, day=day)
    decrement_counter(session, GlobalQuestionCounter, day=day)


def count_remaining_questions(session: Session, user_id: UUID, day: date) -> int:
    counter = session.get(UserQuestionCounter, (user_id, day))
    return USER_DAILY_LIMIT - (counter.question_count if counter else 0)
