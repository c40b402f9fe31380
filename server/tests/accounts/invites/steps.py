from tests.accounts.steps import PASSWORD

CODE = "ABCD2345"


async def post_preview(api, code=CODE):
    return await api.post("/invites/preview", json={"code": code})


async def post_accept(api, **fields):
    """Accept without a session, for a new account."""
    return await api.post("/invites/accept", json={"code": CODE, "password": PASSWORD} | fields)


async def post_accept_signed_in(api, headers, **fields):
    return await api.post("/invites/accept", json={"code": CODE} | fields, headers=headers)


async def fetch_client_id(factory, dossier):
    return (await factory.reload(dossier)).client_user_id
