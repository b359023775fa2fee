from datetime import timedelta

import h3
import time_machine

from tests.support.errors import get_error

EAST_VIENNA = {"lat": 48.235, "lng": 16.46}
GRAZ = {"lat": 47.07, "lng": 15.44}
ZURICH = {"lat": 47.37, "lng": 8.54}


def list_cities(account, position):
    return account.post("/areas/cities", json=position).json()["items"]


def set_home_area(account, position):
    city_id = list_cities(account, position)[0]["id"]
    return account.put("/me/home-area", json=position | {"cityId": city_id})


def test_largest_city_comes_before_the_three_nearest(ranger):
    names = [city["name"] for city in list_cities(ranger, EAST_VIENNA)]

    assert names[:2] == ["Vienna", "Donaustadt"]
    assert len(set(names)) == 4


def test_remote_position_gets_the_three_nearest_cities(ranger):
    assert len(list_cities(ranger, {"lat": -40, "lng": -130})) == 3


def test_home_area_holds_the_h3_cell_and_the_country(ranger):
    home_area = set_home_area(ranger, GRAZ).json()["homeArea"]

    assert home_area["neighbourhoodId"] == h3.latlng_to_cell(47.07, 15.44, 7)
    assert (home_area["cityName"], home_area["countryCode"]) == ("Graz", "AT")


def test_home_area_centre_is_the_centre_of_the_h3_cell(ranger):
    home_area = set_home_area(ranger, GRAZ).json()["homeArea"]

    expected_centre = h3.cell_to_latlng(home_area["neighbourhoodId"])
    assert (home_area["centreLat"], home_area["centreLng"]) == expected_centre


def test_distant_city_is_refused(ranger):
    zurich_id = list_cities(ranger, ZURICH)[0]["id"]

    response = ranger.put("/me/home-area", json=GRAZ | {"cityId": zurich_id})

    assert get_error(response) == (422, "CITY_NOT_NEARBY")


def test_second_reset_within_30_days_is_refused(ranger):
    set_home_area(ranger, GRAZ)
    set_home_area(ranger, ZURICH).raise_for_status()

    assert get_error(set_home_area(ranger, EAST_VIENNA)) == (409, "HOME_AREA_LOCKED")


def test_repeated_reset_succeeds(ranger):
    set_home_area(ranger, GRAZ)
    set_home_area(ranger, ZURICH)

    assert set_home_area(ranger, ZURICH).status_code == 200


def test_reset_is_allowed_again_after_30_days(ranger):
    with time_machine.travel(timedelta(days=-31)):
        set_home_area(ranger, GRAZ)
        set_home_area(ranger, ZURICH)

    assert set_home_area(ranger, EAST_VIENNA).status_code == 200
