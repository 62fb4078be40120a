"""The adapter for an OpenAI-compatible chat endpoint."""

import asyncio
import re
from typing import Annotated, Self

import httpx
from pydantic import (
    BaseModel,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)

from trachtblick.assistant.language_model import LanguageModel, LanguageModelError
from trachtblick.core.schemas import UserText
from trachtblick.core.settings import EnvironmentSettings

TIMEOUT_SECONDS = 30.0
MAX_ANSWER_TOKENS = 700
MAX_ANSWER_LENGTH = 4000
MAX_RESPONSE_BYTES = 256 * 1024
# What an HTTP header can carry as a bearer token.
API_KEY_PATTERN = re.compile(r"[!-~]+")


class AssistantSettings(EnvironmentSettings):
    assistant_base_url: HttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None

    @field_validator("assistant_api_key")
    @classmethod
    def check_api_key(cls, api_key: SecretStr | None) -> SecretStr | None:
        if api_key and not API_KEY_PATTERN.fullmatch(api_key.get_secret_value()):
            raise ValueError("it must be printable ASCII without spaces or line breaks")
        return api_key

    @model_validator(mode="after")
    def check_endpoint(self) -> Self:
        if (self.assistant_base_url is None) != (self.assistant_model is None):
            raise ValueError("set both ASSISTANT_BASE_URL and ASSISTANT_MODEL, or neither")
        return self


class CompletionMessage(BaseModel):
    content: Annotated[UserText, Field(min_length=1)]


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: Annotated[list[CompletionChoice], Field(min_length=1)]


class ChatCompletionsModel:
    def __init__(
        self,
        base_url: str,
        model_name: str,
        api_key: SecretStr | None,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._base_url = base_url
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        # Loading the certificates blocks the event loop, so it happens once.
        self._ssl_context = httpx.create_ssl_context()

    async def generate_answer(self, instructions: str, question: str) -> str:
        request_body = {
            "model": self._model_name,
            "max_tokens": MAX_ANSWER_TOKENS,
            "messages": [
                {"role": "system", "content": instructions},
                {"role": "user", "content": question},
            ],
        }
        try:
            # The timeouts of httpx apply per read, so they do not limit the total duration.
            async with asyncio.timeout(self._timeout_seconds):
                response_body = await self._post_completion(request_body)
            completion = Completion.model_validate_json(response_body)
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The text of a ValidationError quotes the response, which can repeat the question.
            raise LanguageModelError(type(error).__name__) from None
        return completion.choices[0].message.content[:MAX_ANSWER_LENGTH]

    async def _post_completion(self, request_body: object) -> bytes:
        async with (
            httpx.AsyncClient(
                base_url=self._base_url,
                headers=self._headers,
                verify=self._ssl_context,
                timeout=None,
            ) as client,
            client.stream("POST", "chat/completions", json=request_body) as response,
        ):
            if not response.is_success:
                raise LanguageModelError(f"HTTP status {response.status_code}")
            response_body = b""
            async for chunk in response.aiter_bytes():
                response_body += chunk
                if len(response_body) > MAX_RESPONSE_BYTES:
                    raise LanguageModelError(f"Response exceeds {MAX_RESPONSE_BYTES} bytes")
            return response_body


def create_language_model(settings: AssistantSettings) -> LanguageModel | None:
    """Return the configured model, or None when the operator has configured none."""
    if settings.assistant_base_url is None or settings.assistant_model is None:
        return None
    return ChatCompletionsModel(
        str(settings.assistant_base_url), settings.assistant_model, settings.assistant_api_key
    )
