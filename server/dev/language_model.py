"""A language model for development and tests."""

from dataclasses import dataclass

from trachtblick.assistant.language_model import LanguageModelError

CANNED_ANSWER = (
    "Das ist eine feste Testantwort, kein Sprachmodell. Setze den ersten Honigraum zum Beginn der "
    "Kirschblüte auf, wenn das Volk den Brutraum gut besetzt."
)


@dataclass
class CannedLanguageModel:
    """Gives every question the same answer, or fails while `is_failing` is set."""

    is_failing: bool = False

    async def generate_answer(self, instructions: str, question: str) -> str:
        if self.is_failing:
            raise LanguageModelError("is_failing is set")
        return CANNED_ANSWER
