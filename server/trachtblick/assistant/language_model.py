"""The interface of the language model."""

from typing import Protocol


class LanguageModelError(Exception):
    """The model gave no usable answer. The message contains no part of the prompt."""


class LanguageModel(Protocol):
    async def generate_answer(self, instructions: str, question: str) -> str:
        """Return a non-empty answer to `question`, or raise `LanguageModelError`."""
        ...
