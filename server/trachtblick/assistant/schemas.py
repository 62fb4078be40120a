"""Request and response bodies of the assistant."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trachtblick.assistant.models import ChatRole
from trachtblick.core.schemas import ApiModel, UserText

MAX_QUESTION_LENGTH = 1000


class QuestionRequest(ApiModel):
    question: Annotated[UserText, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]


class ChatMessageResponse(ApiModel):
    id: UUID
    role: ChatRole
    text: str
    is_reported: bool
    created_at: datetime


class AnswerResponse(ApiModel):
    answer: str
    remaining_question_count: int
    messages: Annotated[
        list[ChatMessageResponse], Field(description="The stored question and its answer.")
    ]


class ConversationResponse(ApiModel):
    is_available: bool
    remaining_question_count: int
    messages: Annotated[list[ChatMessageResponse], Field(description="Oldest first.")]


class AnswerReportRequest(ApiModel):
    app_version: Annotated[UserText, Field(min_length=1, max_length=64)]
