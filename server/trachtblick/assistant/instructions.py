"""The system message of every model request."""

from datetime import date
from uuid import UUID

from sqlmodel import Session, select

from trachtblick.apiaries.models import Apiary
from trachtblick.grid.rounding import round_to_ints
from trachtblick.grid.series import load_cell_series
from trachtblick.phenology.plants import PLANTS

BLOOM_VALUES = ", ".join(f"{plant.name_en} {plant.bloom_gts}" for plant in PLANTS)

FIXED_INSTRUCTIONS = (
    "You answer beekeeping questions for beekeepers in Germany, Austria and Switzerland. "
    'Answer in the language of the question; in German, use "du". '
    "Write at most 200 words of plain text without Markdown. "
    "Say so when you are unsure, and decline other topics. "
    "Give no medication doses: refer to the package leaflet or a veterinarian. "
    "If a notifiable disease is suspected, refer to the veterinary authority. "
    "For a severe reaction to a sting, tell the user to call 112 at once. "
    "GTS is the grassland temperature sum since 1 January. "
    f"Flowering typically starts at these GTS values: {BLOOM_VALUES}."
)


def load_home_gts(session: Session, user_id: UUID, today: date) -> int | None:
    """Return the GTS as the app shows it, or None without a home apiary or without data."""
    cell_id = session.exec(
        select(Apiary.cell_id).where(Apiary.user_id == user_id, Apiary.is_home)
    ).first()
    if cell_id is None:
        return None
    series = load_cell_series(session, [cell_id], as_of=today, today=today)
    return round_to_ints(series.current_gts)[0]


def build_instructions(home_gts: int | None) -> str:
    if home_gts is None:
        return FIXED_INSTRUCTIONS
    return f"{FIXED_INSTRUCTIONS}\nThe current GTS at the user's home apiary is {home_gts}."
