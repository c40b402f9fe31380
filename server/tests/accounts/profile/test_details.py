from tests.accounts.steps import EMAIL, get_field_errors


async def test_profile_of_a_client(api, user, headers):
    assert (await api.get("/me", headers=headers)).json() == {
        "id": str(user.id),
        "email": EMAIL,
        "phone": None,
        "phoneDisplay": None,
        "language": "nl",
        "pushEnabled": True,
        "isStaff": False,
        "memberships": [],
    }


async def test_console_session_lists_memberships(api, admin, factory):
    response = await api.get("/me", headers=await factory.create_staff_headers(admin))

    assert response.json()["memberships"] == [
        {
            "staffId": str(admin.id),
            "practiceId": str(admin.practice_id),
            "practiceName": "Verloskundigen De Linde",
            "name": "Marit Visser",
            "role": "admin",
        }
    ]


async def test_app_session_of_staff_lists_no_memberships(api, admin, headers):
    me = (await api.get("/me", headers=headers)).json()

    assert (me["isStaff"], me["memberships"]) == (True, [])


async def test_update_keeps_the_fields_that_it_omits(api, headers):
    await api.put("/me", json={"pushEnabled": False}, headers=headers)

    me = (await api.put("/me", json={"language": "ar"}, headers=headers)).json()

    assert (me["language"], me["pushEnabled"]) == ("ar", False)


async def test_update_cannot_change_the_email_address(api, headers):
    response = await api.put("/me", json={"email": "other@example.org"}, headers=headers)

    assert response.json()["email"] == EMAIL


async def test_unsupported_language_is_refused(api, headers):
    response = await api.put("/me", json={"language": "fy"}, headers=headers)

    assert get_field_errors(response) == {"language": "invalid"}
