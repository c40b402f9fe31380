import pytest


@pytest.fixture
async def edit_practice(api, factory, scenario):
    headers = await factory.create_admin_headers(scenario.practice)
    current = (await api.get(scenario.practice_url, headers=headers)).json()

    async def put_practice(**changes):
        response = await api.put(scenario.practice_url, json=current | changes, headers=headers)
        return response.json()

    return put_practice


@pytest.mark.parametrize("postcode", ["1012ab", " 1012 AB ", "1012-Ab"])
async def test_postcode_is_accepted_as_typed(edit_practice, postcode):
    assert (await edit_practice(postcode=postcode))["postcode"] == "1012 AB"


async def test_bad_postcode_is_named(edit_practice):
    assert (await edit_practice(postcode="12345"))["fields"] == {"postcode": "invalid_postcode"}


async def test_second_edit_of_one_version_is_a_conflict(edit_practice):
    await edit_practice(name="De Eik")

    assert (await edit_practice(name="De Beuk"))["code"] == "version_conflict"


async def test_client_sees_the_new_urgent_number(edit_practice, api, scenario):
    await edit_practice(urgentPhone="06-12345678")

    response = await api.get(f"/practices/{scenario.practice.id}", headers=scenario.client_headers)

    assert response.json()["urgentPhone"] == "+31612345678"


async def test_new_address_drops_the_old_coordinates(edit_practice, factory, scenario):
    practice = await factory.update(scenario.practice, lat=52.1, lng=5.1)

    body = await edit_practice(street="Eikenlaan 1", version=practice.version)

    assert (body["lat"], body["lng"]) == (None, None)
