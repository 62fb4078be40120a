"""Routes of the assistant."""

import logging
from typing import Annotated, cast
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from sqlmodel import Session

from trachtblick.accounts.dependencies import (
    AuthenticatedUserId,
    DetachedWritableUser,
    WritableUser,
)
from trachtblick.assistant.history import (
    delete_messages,
    list_messages,
    store_answer_report,
    store_exchange,
)
from trachtblick.assistant.instructions import build_instructions, load_home_gts
from trachtblick.assistant.language_model import LanguageModel, LanguageModelError
from trachtblick.assistant.quota import (
    count_remaining_questions,
    release_question,
    reserve_question,
)
from trachtblick.assistant.schemas import (
    AnswerReportRequest,
    AnswerResponse,
    ChatMessageResponse,
    ConversationResponse,
    QuestionRequest,
)
from trachtblick.core.clock import get_today
from trachtblick.core.dependencies import (
    ContextDependency,
    NowDependency,
    SessionDependency,
    TodayDependency,
)
from trachtblick.core.errors import ApiError

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/assistant", tags=["assistant"])


async def provide_language_model(request: Request) -> LanguageModel | None:
    return cast(LanguageModel | None, request.app.state.language_model)


LanguageModelDependency = Annotated[LanguageModel | None, Depends(provide_language_model)]


@router.get("")
def get_conversation(
    user_id: AuthenticatedUserId,
    language_model: LanguageModelDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> ConversationResponse:
    messages = list_messages(session, user_id)
    return ConversationResponse(
        is_available=language_model is not None,
        remaining_question_count=count_remaining_questions(session, user_id, today),
        messages=[ChatMessageResponse.model_validate(message) for message in messages],
    )


@router.post("")
async def ask_question(
    body: QuestionRequest,
    user: DetachedWritableUser,
    language_model: LanguageModelDependency,
    context: ContextDependency,
    today: TodayDependency,
) -> AnswerResponse:
    """Answer one question. No database connection is held during the model call."""
    if language_model is None:
        raise ApiError(503, "assistant_unavailable", "No language model is configured.")

    def prepare_request(session: Session) -> str:
        instructions = build_instructions(load_home_gts(session, user.id, today))
        reserve_question(session, user.id, today, context.settings.assistant_global_daily_limit)
        session.commit()
        return instructions

    def cancel_request(session: Session) -> None:
        release_question(session, user.id, today)
        session.commit()

    def complete_request(session: Session) -> AnswerResponse:
        messages = store_exchange(session, user.id, body.question, answer, context.clock.get_now())
        remaining_count = count_remaining_questions(session, user.id, get_today(context.clock))
        session.commit()
        return AnswerResponse(
            answer=answer,
            remaining_question_count=remaining_count,
            messages=[ChatMessageResponse.model_validate(message) for message in messages],
        )

    instructions = await context.run_in_session(prepare_request)
    try:
        answer = await language_model.generate_answer(instructions, body.question)
    except LanguageModelError as error:
        logger.warning("The language model failed: %s", error)
        await context.run_in_session(cancel_request)
        raise ApiError(502, "assistant_failed", "The language model gave no answer.") from error
    return await context.run_in_session(complete_request)


@router.delete("/messages", status_code=204)
def delete_conversation(user: WritableUser, session: SessionDependency) -> None:
    delete_messages(session, user.id)
    session.commit()


@router.post("/messages/{messageId}/report", status_code=204)
def report_answer(
    message_id: Annotated[UUID, Path(alias="messageId")],
    body: AnswerReportRequest,
    user: WritableUser,
    session: SessionDependency,
    now: NowDependency,
) -> None:
    store_answer_report(session, user.id, message_id, body.app_version, now)
    session.commit()
