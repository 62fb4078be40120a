"""A coarse elevation model for the sample stations, drawn from line segments."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

KILOMETRES_PER_DEGREE = np.array([111.0, 72.0])


class Landform(NamedTuple):
    """Terrain at `elevation_m` along the segment between two (lat, lon) points."""

    name: str
    start: tuple[float, float]
    end: tuple[float, float]
    half_width_km: float
    elevation_m: float


# Later entries override earlier ones, so valleys follow the ranges that they cut.
LANDFORMS = (
    Landform("Harz", (51.80, 10.45), (51.68, 10.95), 22, 720),
    Landform("Sauerland", (51.10, 7.95), (51.22, 8.60), 30, 620),
    Landform("Eifel", (50.45, 6.30), (50.25, 6.85), 28, 580),
    Landform("Hunsrück", (49.68, 6.90), (50.00, 7.50), 17, 540),
    Landform("Westerwald", (50.68, 8.05), (50.25, 8.40), 19, 500),
    Landform("Vogelsberg and Rhön", (50.53, 9.25), (50.48, 10.00), 22, 680),
    Landform("Thuringian Forest", (50.80, 10.50), (50.05, 11.90), 22, 740),
    Landform("Ore Mountains", (50.35, 12.45), (50.75, 13.75), 26, 820),
    Landform("Upper Palatinate Forest", (49.85, 12.35), (49.30, 12.80), 26, 650),
    Landform("Bavarian Forest", (49.10, 13.05), (48.50, 15.00), 30, 850),
    Landform("Swabian Jura", (48.15, 8.85), (48.70, 10.05), 24, 780),
    Landform("Black Forest", (47.80, 8.05), (48.60, 8.35), 24, 950),
    Landform("Jura", (46.55, 6.15), (47.30, 7.30), 17, 1050),
    Landform("Western Alps", (46.20, 7.20), (46.75, 9.90), 55, 1450),
    Landform("Central Alps", (46.95, 10.00), (47.15, 13.60), 58, 1400),
    Landform("Eastern Alps", (47.25, 13.60), (47.65, 15.50), 42, 1100),
    Landform("Upper Rhine", (47.70, 7.55), (49.00, 8.25), 17, 150),
    Landform("Rhine-Main", (49.00, 8.30), (50.00, 8.35), 27, 95),
    Landform("Lower Rhine", (50.75, 7.10), (51.70, 6.50), 30, 40),
    Landform("Neckar", (48.80, 9.20), (49.25, 9.10), 20, 210),
    Landform("Main", (50.00, 9.10), (49.85, 10.25), 17, 200),
    Landform("Leipzig Basin", (51.30, 12.00), (51.25, 13.50), 28, 120),
    Landform("Danube", (48.28, 14.10), (48.25, 16.30), 16, 240),
    Landform("Pannonian Basin", (48.50, 16.60), (47.70, 16.85), 36, 140),
    Landform("Styrian Basin", (46.85, 15.55), (47.15, 16.30), 28, 290),
    Landform("Klagenfurt Basin", (46.62, 13.90), (46.65, 14.70), 17, 480),
    Landform("Inn", (47.25, 11.00), (47.55, 12.10), 11, 580),
    Landform("Lake Constance", (47.70, 9.00), (47.35, 9.62), 17, 410),
    Landform("Swiss Plateau", (46.85, 7.05), (47.50, 8.50), 19, 450),
    Landform("Lake Geneva", (46.20, 6.10), (46.45, 6.80), 16, 400),
    Landform("Rhône", (46.15, 7.10), (46.30, 7.80), 10, 520),
    Landform("Ticino", (46.20, 8.85), (45.88, 9.00), 22, 280),
)


def estimate_elevations(lat: NDArray[np.float64], lon: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return metres above sea level: a plain that rises southwards, with the landforms on it."""
    elevations_m = np.interp(lat, [48.0, 49.5, 51.0, 52.3, 54.0], [560, 360, 260, 60, 15])
    points_km = np.column_stack([lat, lon]) * KILOMETRES_PER_DEGREE
    for landform in LANDFORMS:
        start_km = KILOMETRES_PER_DEGREE * landform.start
        segment_km = KILOMETRES_PER_DEGREE * landform.end - start_km
        fractions = np.clip((points_km - start_km) @ segment_km / (segment_km @ segment_km), 0, 1)
        distances_km = np.linalg.norm(
            points_km - start_km - np.outer(fractions, segment_km), axis=1
        )
        weights = np.exp(-((distances_km / landform.half_width_km) ** 2))
        elevations_m += weights * (landform.elevation_m - elevations_m)
    return elevations_m
