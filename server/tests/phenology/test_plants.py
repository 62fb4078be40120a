from trachtblick.phenology.plants import PLANTS, PlantId


def test_table_lists_every_plant():
    assert [plant.id for plant in PLANTS] == list(PlantId)


def test_table_is_in_bloom_order():
    assert sorted(PLANTS, key=lambda plant: plant.bloom_gts) == list(PLANTS)


def test_main_plants_have_the_traditional_thresholds():
    assert {plant.id: plant.threshold_c for plant in PLANTS if plant.is_main_plant} == {
        "goat_willow": 60,
        "dandelion": 130,
        "cherry": 130,
        "rapeseed": 200,
        "black_locust": 450,
        "linden": 550,
    }
