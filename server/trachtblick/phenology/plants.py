"""The nectar plants. docs/bloom-estimates.md explains the origin of each value."""

from dataclasses import dataclass
from enum import StrEnum


class PlantId(StrEnum):
    HAZEL = "hazel"
    GOAT_WILLOW = "goat_willow"
    BLACKTHORN = "blackthorn"
    DANDELION = "dandelion"
    NORWAY_MAPLE = "norway_maple"
    CHERRY = "cherry"
    RAPESEED = "rapeseed"
    APPLE = "apple"
    HORSE_CHESTNUT = "horse_chestnut"
    HAWTHORN = "hawthorn"
    BLACK_LOCUST = "black_locust"
    LINDEN = "linden"
    SWEET_CHESTNUT = "sweet_chestnut"
    SUNFLOWER = "sunflower"


class ObservationSource(StrEnum):
    """The phenology network whose observations give a plant's `bloom_gts` and typical date."""

    DWD = "dwd"
    METEOSWISS = "meteoswiss"


@dataclass(frozen=True)
class Plant:
    id: PlantId
    name_de: str
    name_en: str
    scientific_name: str
    # The guide value. It is reached about a month before flowering.
    threshold_c: int
    # The median GTS at the observed start of flowering.
    bloom_gts: int
    # The mean absolute error of the date of `bloom_gts` when all temperatures are known.
    bloom_error_days: float
    # The mean absolute error of that date when its last 28 days come from the normal.
    weather_error_days: float
    # The median date of the start of flowering.
    typical_month: int
    typical_day: int
    bloom_gts_source: ObservationSource = ObservationSource.DWD
    # A new apiary starts with alerts for the main plants.
    is_main_plant: bool = False


# In bloom order. Every array with a plant axis uses this order.
PLANTS = (
    Plant(
        id=PlantId.HAZEL,
        name_de="Hasel",
        name_en="Hazel",
        scientific_name="Corylus avellana",
        threshold_c=20,
        bloom_gts=44,
        bloom_error_days=11.3,
        weather_error_days=9.8,
        typical_month=2,
        typical_day=11,
        bloom_gts_source=ObservationSource.METEOSWISS,
    ),
    Plant(
        id=PlantId.GOAT_WILLOW,
        name_de="Salweide",
        name_en="Goat willow",
        scientific_name="Salix caprea",
        threshold_c=60,
        bloom_gts=163,
        bloom_error_days=6.2,
        weather_error_days=7.5,
        typical_month=3,
        typical_day=15,
        is_main_plant=True,
    ),
    Plant(
        id=PlantId.BLACKTHORN,
        name_de="Schlehe",
        name_en="Blackthorn",
        scientific_name="Prunus spinosa",
        threshold_c=120,
        bloom_gts=305,
        bloom_error_days=5.6,
        weather_error_days=4.8,
        typical_month=4,
        typical_day=4,
    ),
    Plant(
        id=PlantId.DANDELION,
        name_de="Löwenzahn",
        name_en="Dandelion",
        scientific_name="Taraxacum officinale",
        threshold_c=130,
        bloom_gts=324,
        bloom_error_days=6.5,
        weather_error_days=4.3,
        typical_month=4,
        typical_day=6,
        is_main_plant=True,
    ),
    Plant(
        id=PlantId.NORWAY_MAPLE,
        name_de="Spitzahorn",
        name_en="Norway maple",
        scientific_name="Acer platanoides",
        threshold_c=140,
        bloom_gts=340,
        bloom_error_days=6.2,
        weather_error_days=3.9,
        typical_month=4,
        typical_day=9,
    ),
    Plant(
        id=PlantId.CHERRY,
        name_de="Kirsche",
        name_en="Cherry",
        scientific_name="Prunus avium",
        threshold_c=130,
        bloom_gts=372,
        bloom_error_days=5.1,
        weather_error_days=3.5,
        typical_month=4,
        typical_day=12,
        is_main_plant=True,
    ),
    Plant(
        id=PlantId.RAPESEED,
        name_de="Raps",
        name_en="Rapeseed",
        scientific_name="Brassica napus",
        threshold_c=200,
        bloom_gts=440,
        bloom_error_days=4.3,
        weather_error_days=3.3,
        typical_month=4,
        typical_day=20,
        is_main_plant=True,
    ),
    Plant(
        id=PlantId.APPLE,
        name_de="Apfel",
        name_en="Apple",
        scientific_name="Malus domestica",
        threshold_c=220,
        bloom_gts=461,
        bloom_error_days=4.8,
        weather_error_days=3.3,
        typical_month=4,
        typical_day=21,
    ),
    Plant(
        id=PlantId.HORSE_CHESTNUT,
        name_de="Rosskastanie",
        name_en="Horse chestnut",
        scientific_name="Aesculus hippocastanum",
        threshold_c=300,
        bloom_gts=559,
        bloom_error_days=4.4,
        weather_error_days=4.0,
        typical_month=5,
        typical_day=2,
    ),
    Plant(
        id=PlantId.HAWTHORN,
        name_de="Weißdorn",
        name_en="Hawthorn",
        scientific_name="Crataegus monogyna",
        threshold_c=340,
        bloom_gts=594,
        bloom_error_days=4.9,
        weather_error_days=3.9,
        typical_month=5,
        typical_day=5,
    ),
    Plant(
        id=PlantId.BLACK_LOCUST,
        name_de="Robinie",
        name_en="Black locust",
        scientific_name="Robinia pseudoacacia",
        threshold_c=450,
        bloom_gts=888,
        bloom_error_days=4.9,
        weather_error_days=2.5,
        typical_month=5,
        typical_day=25,
        is_main_plant=True,
    ),
    Plant(
        id=PlantId.LINDEN,
        name_de="Linde",
        name_en="Linden",
        scientific_name="Tilia platyphyllos",
        threshold_c=550,
        bloom_gts=1237,
        bloom_error_days=4.9,
        weather_error_days=2.1,
        typical_month=6,
        typical_day=15,
        is_main_plant=True,
    ),
    Plant(
        id=PlantId.SWEET_CHESTNUT,
        name_de="Edelkastanie",
        name_en="Sweet chestnut",
        scientific_name="Castanea sativa",
        threshold_c=700,
        bloom_gts=1360,
        bloom_error_days=7.2,
        weather_error_days=2.1,
        typical_month=6,
        typical_day=16,
        bloom_gts_source=ObservationSource.METEOSWISS,
    ),
    Plant(
        id=PlantId.SUNFLOWER,
        name_de="Sonnenblume",
        name_en="Sunflower",
        scientific_name="Helianthus annuus",
        threshold_c=1160,
        bloom_gts=1714,
        bloom_error_days=8.8,
        weather_error_days=1.8,
        typical_month=7,
        typical_day=10,
    ),
)

PLANTS_BY_ID = {plant.id: plant for plant in PLANTS}
PLANT_INDEXES = {plant.id: index for index, plant in enumerate(PLANTS)}
