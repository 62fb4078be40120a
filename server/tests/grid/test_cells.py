import pytest

from trachtblick.grid.cells import CELL_IDS, CELLS, find_cell_id, get_cell


def test_grid_has_5298_land_cells_in_ascending_order():
    assert len(CELL_IDS) == 5298
    assert list(CELL_IDS) == sorted(CELL_IDS)


def test_kassel_lies_in_cell_112_087():
    assert find_cell_id(51.3, 9.5) == "112_087"


def test_each_centre_lies_in_its_own_cell():
    assert tuple(find_cell_id(cell.lat, cell.lon) for cell in CELLS) == CELL_IDS


@pytest.mark.parametrize(
    ("lat", "lon"),
    [(47.546, 9.684), (47.558, 7.588), (51.153, 14.987), (45.832, 9.031), (54.182, 7.885)],
    ids=["Lindau", "Basel", "Görlitz", "Chiasso", "Helgoland"],
)
def test_border_town_or_island_is_covered(lat, lon):
    assert find_cell_id(lat, lon) is not None


@pytest.mark.parametrize(
    ("lat", "lon"),
    [(48.85, 2.35), (46.498, 11.354), (54.5, 6.5), (-52, -170), (91, 0), (float("nan"), 9.5)],
    ids=["Paris", "Bolzano", "North Sea", "antipode", "invalid latitude", "NaN"],
)
def test_point_outside_the_countries_is_not_covered(lat, lon):
    assert find_cell_id(lat, lon) is None


@pytest.mark.parametrize(
    ("lat", "lon", "expected_country"),
    [(52.5, 13.4, "DE"), (47.07, 15.44, "AT"), (46.95, 7.45, "CH")],
)
def test_cell_belongs_to_its_country(lat, lon, expected_country):
    assert get_cell(find_cell_id(lat, lon)).country == expected_country
