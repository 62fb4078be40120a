"""Print the app's plant table, App/Models/Generated/plants.json."""

import json
from dataclasses import asdict

from pydantic.alias_generators import to_camel

from trachtblick.phenology.plants import PLANTS


def print_plants() -> None:
    rows = [{to_camel(key): value for key, value in asdict(plant).items()} for plant in PLANTS]
    print(json.dumps(rows, indent=2))


if __name__ == "__main__":
    print_plants()
