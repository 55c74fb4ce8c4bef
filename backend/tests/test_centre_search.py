import pytest
from sqlalchemy import Engine, event

from dev.factories import build_centre, build_service
from esen.clock import get_utc_now

KADIKOY = {"lat": 40.99, "lng": 29.03}


def search(client, **body):
    response = client.post("/centres/search", json=body)
    assert response.status_code == 200, response.text
    return response.json()


def search_names(client, **body):
    return [card["name"] for card in search(client, **body)["items"]]


def collect_pages(client, **body):
    page = search(client, **body)
    cards = page["items"]
    while page["nextCursor"]:
        page = search(client, **body, cursor=page["nextCursor"])
        cards += page["items"]
    return cards


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ISTANBUL", "Boğaz Dental"),
        ("sisli", "Boğaz Dental"),
        ("isik", "Işık Klinik"),
        ("IŞIK", "Işık Klinik"),
        ("  dental,  BOĞAZ ", "Boğaz Dental"),
    ],
)
def test_query_ignores_case_and_turkish_letters(factory, patient, query, expected):
    factory.create_staff(name="Boğaz Dental", city="İstanbul", district="Şişli")
    factory.create_staff(name="Işık Klinik", city="Ankara", district="Çankaya")

    assert search_names(patient, query=query) == [expected]


def test_query_matches_a_service_and_shows_its_price(factory, patient, staff):
    factory.create_staff(name="Ada Klinik")
    factory.save(build_service(staff.centre, name="İmplant", price_min=24000, price_max=30000))

    (card,) = search(patient, query="implant")["items"]

    expected = {"serviceName": "İmplant", "amount": "24000.00", "currency": "TRY"}
    assert card["startingPrice"] == expected


def test_query_matches_an_area_name_in_either_language(factory, patient):
    factory.create_staff(name="Ufuk", area_ids=["eye"])

    assert search_names(patient, query="goz") == search_names(patient, query="eye") == ["Ufuk"]


def test_query_does_not_match_an_archived_service(factory, patient, staff):
    service = factory.save(build_service(staff.centre, name="Veneer"))
    staff.post(f"/me/centre/services/{service.id}/archive")

    assert search_names(patient, query="veneer") == []


def test_like_wildcard_in_a_query_matches_no_letter(patient, staff):
    assert search_names(patient, query="q%_") == []


def test_starting_price_ignores_free_and_unpriced_services(factory, patient, staff):
    factory.save(build_service(staff.centre, price_min=0, price_max=0))
    factory.save(build_service(staff.centre, price_min=None, price_max=None))

    assert search(patient)["items"][0]["startingPrice"]["amount"] == "9000.00"


def test_card_has_the_next_free_slot(clock, patient, staff):
    expected = {"localDate": "2027-03-01", "localTime": "11:30", "daysAhead": 0}

    assert search(patient)["items"][0]["nextSlot"] == expected


@pytest.mark.parametrize("filters", [{"areaId": "eye"}, {"city": "IZMIR"}, {"minRating": 4.5}])
def test_filter_excludes_other_centres(factory, patient, filters):
    factory.create_staff(name="Other", rating_avg=4.44, review_count=50)
    factory.create_staff(name="Match", area_ids=["eye"], city="İzmir", rating_avg=4.46)

    assert search_names(patient, **filters) == ["Match"]


def test_unlisted_centres_are_absent(factory, patient):
    factory.create_staff(suspended_at=get_utc_now())
    factory.create_staff(hours={})
    factory.save(build_service(factory.save(build_centre(name="Without a staff account"))))
    staff = factory.create_staff()
    staff.post(f"/me/centre/services/{staff.service.id}/archive")

    assert search_names(patient) == []


@pytest.mark.parametrize("limit", [1, 2, 3, 20])
def test_default_order_is_own_city_then_turkish_collation(factory, limit):
    for city in ["İzmir", "Denizli", "Muğla", "Isparta", "Çorum", "Muğla", "Bursa"]:
        factory.create_staff(city=city)

    cards = collect_pages(factory.create_patient(city="Muğla"), limit=limit)

    expected = ["Muğla", "Muğla", "Bursa", "Çorum", "Denizli", "Isparta", "İzmir"]
    assert [card["city"] for card in cards] == expected


def test_origin_orders_by_distance(factory, patient):
    factory.create_staff(name="Ankara", lat=39.93, lng=32.86)
    factory.create_staff(name="Moda", lat=40.98, lng=29.03)

    cards = search(patient, origin=KADIKOY)["items"]

    assert [card["name"] for card in cards] == ["Moda", "Ankara"]
    assert [card["distanceKm"] for card in cards] == [1.1, pytest.approx(345, abs=1)]


def test_origin_is_rounded_to_two_decimals(factory, patient):
    factory.create_staff(**KADIKOY)

    (card,) = search(patient, origin={"lat": 40.9941, "lng": 29.0338})["items"]

    assert card["distanceKm"] == 0


def test_pages_by_distance_list_equidistant_centres_once(factory, patient):
    centre_ids = [str(factory.create_staff().centre.id) for _ in range(7)]

    cards = collect_pages(patient, origin=KADIKOY, limit=2)

    assert [card["id"] for card in cards] == sorted(centre_ids)


def test_rating_order_breaks_ties_by_review_count_and_ends_with_unrated(factory, patient):
    factory.create_staff(name="Unrated")
    factory.create_staff(name="Few reviews", rating_avg=4.83, review_count=6)
    factory.create_staff(name="Many reviews", rating_avg=4.79, review_count=120)
    factory.create_staff(name="Best", rating_avg=4.9, review_count=10)

    cards = collect_pages(patient, sort="rating", limit=1)

    assert [card["name"] for card in cards] == ["Best", "Many reviews", "Few reviews", "Unrated"]


@pytest.mark.parametrize("sort", ["distance", "city", "rating"])
def test_query_count_is_independent_of_the_result_count(factory, patient, sort):
    def count_queries():
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        search(patient, sort=sort, origin=KADIKOY)
        event.remove(Engine, "before_cursor_execute", record_statement)
        return len([text for text in statements if "centre" in text or "service" in text])

    factory.create_staff()
    expected = count_queries()
    for _ in range(10):
        factory.create_staff()

    assert count_queries() == expected > 0


@pytest.mark.parametrize(
    "body",
    [
        {"sort": "distance"},
        {"origin": {"lat": 91, "lng": 0}},
        {"cursor": "other.garbage"},
        {"query": "a\x00"},
    ],
)
def test_invalid_search_is_rejected(patient, body):
    assert patient.post("/centres/search", json=body).status_code == 422
