from trachtblick.weather.feeds.batch import fetch_all
from trachtblick.weather.feeds.download import UnavailableError
from trachtblick.weather.providers import ProviderError


def test_failed_files_are_logged_and_skipped(caplog):
    def fetch_last_file_only(number):
        if number < 20:
            raise ProviderError(f"file {number}: HTTP 404")
        return number

    assert list(fetch_all(fetch_last_file_only, range(21))) == [20]
    assert "Skipped file 19: HTTP 404" in caplog.text


def test_downloads_run_at_most_four_ahead_of_the_consumer():
    fetched_numbers = []
    results = fetch_all(fetched_numbers.append, range(100))

    next(results)
    results.close()

    assert sorted(fetched_numbers) == [0, 1, 2, 3]


def test_batch_stops_during_an_outage():
    fetched_numbers = []

    def fetch_unavailable_file(number):
        fetched_numbers.append(number)
        raise UnavailableError("HTTP 500")

    assert list(fetch_all(fetch_unavailable_file, range(100))) == []
    assert len(fetched_numbers) == 11


def test_non_consecutive_failures_do_not_stop_the_batch():
    def fetch_even_file(number):
        if number % 2:
            raise UnavailableError("HTTP 500")
        return number

    assert len(list(fetch_all(fetch_even_file, range(100)))) == 50
