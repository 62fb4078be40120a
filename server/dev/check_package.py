"""Check that the server migrates, imports and serves when it is installed outside the checkout.

It installs the committed state twice: as a wheel, and from the repository's git URL.
"""

import os
import secrets
import subprocess
import venv
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

import httpx
import stamina

from dev.databases import create_temporary_database
from dev.ports import find_free_port
from dev.station_directory import write_station_files

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
GIT_REQUIREMENT = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
START_TIMEOUT_SECONDS = 120


def check_package(directory: Path) -> None:
    venv.create(directory, with_pip=True)
    pip = [str(directory / "bin/pip"), "--quiet"]
    constraint = f"--constraint={SERVER_DIRECTORY / 'requirements.txt'}"
    subprocess.run([*pip, "wheel", "--no-deps", GIT_REQUIREMENT], cwd=directory, check=True)
    wheel_path = next(directory.glob("*.whl"))
    check_wheel_content(wheel_path)
    write_station_files(directory, {"2018-01-01": "4"})
    for label, requirement in (("Wheel", str(wheel_path)), ("Git URL", GIT_REQUIREMENT)):
        subprocess.run([*pip, "install", constraint, requirement], check=True)
        check_installation(directory)
        subprocess.run([*pip, "uninstall", "--yes", "trachtblick"], check=True)
        print(f"{label}: migrates, imports and serves")


def check_wheel_content(wheel_path: Path) -> None:
    command = ["git", "ls-tree", "-r", "--name-only", "HEAD", "trachtblick"]
    expected_names = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).split()
    with ZipFile(wheel_path) as wheel:
        names = {name for name in wheel.namelist() if ".dist-info/" not in name}
    if differences := names.symmetric_difference(expected_names):
        raise SystemExit(f"The wheel and trachtblick/ differ in: {', '.join(sorted(differences))}")


def check_installation(directory: Path) -> None:
    executable, port = str(directory / "bin/trachtblick"), find_free_port()
    with create_temporary_database() as database_url:
        environment = os.environ | {"DATABASE_URL": database_url, "JWT_SECRET": secrets.token_hex()}
        for arguments in (["migrate"], ["import-observations", "."]):
            subprocess.run([executable, *arguments], cwd=directory, env=environment, check=True)
        command = [executable, "serve", f"--port={port}", "--workers=2"]
        with subprocess.Popen(command, cwd=directory, env=environment) as process:
            try:
                gts = fetch_first_gts(f"http://127.0.0.1:{port}")
            finally:
                process.terminate()
    if gts != 2:
        raise SystemExit(f"Expected GTS 2 on 2018-01-01 near Kassel, got {gts}")


@stamina.retry(on=httpx.TransportError, attempts=None, timeout=START_TIMEOUT_SECONDS, wait_max=1)
def fetch_first_gts(base_url: str) -> object:
    with httpx.Client(base_url=base_url, trust_env=False) as client:
        token = client.post("/auth/demo").raise_for_status().json()["accessToken"]
        client.headers["Authorization"] = f"Bearer {token}"
        return client.get("/cells/112_087/seasons/2018").raise_for_status().json()["dailyGts"][0]


if __name__ == "__main__":
    stamina.instrumentation.set_on_retry_hooks([])
    with TemporaryDirectory() as temporary_directory:
        check_package(Path(temporary_directory))
