"""A minimal input for `import-observations`."""

from pathlib import Path


def write_station_files(directory: Path, means_by_date: dict[str, str]) -> None:
    """Write a station data directory in which three stations near Kassel report the same means."""
    station_rows = [f"dwd,{index},Kassel,51.3,9.5{index},200" for index in range(3)]
    lines_by_name = {"stations": ["network,station_id,name,lat,lon,elevation_m", *station_rows]}
    for iso_date, mean_c in means_by_date.items():
        header = "network,station_id,date,mean_temperature_c"
        lines = lines_by_name.setdefault(f"daily_mean_{iso_date[:4]}", [header])
        lines += [f"dwd,{index},{iso_date},{mean_c}" for index in range(3)]
    for name, lines in lines_by_name.items():
        (directory / f"{name}.csv").write_text("\n".join(lines))
