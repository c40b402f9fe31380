"""Creates scans and documents the way the console does."""

from uuid import uuid4

from tests.media.sample_files import create_jpeg, create_pdf


class StaffClient:
    """The scenario's midwife. `post_*` return the response, the other methods its JSON."""

    def __init__(self, api, scenario):
        self._api = api
        self._scenario = scenario

    async def send(self, method, path, **options):
        """Send a request for `path` under the scenario's dossier."""
        options.setdefault("headers", self._scenario.staff_headers)
        return await self._api.request(method, f"{self._scenario.dossier_url}{path}", **options)

    async def get_json(self, path):
        return (await self.send("GET", path)).raise_for_status().json()

    async def post_study(self, **values):
        defaults = {"id": str(uuid4()), "date": "2027-01-08", "kind": "twenty_week"}
        return await self.send("POST", "/scans", json=defaults | values)

    async def post_image(self, study, content=None, file_name="echo.jpg", **values):
        return await self.send(
            "POST",
            f"/scans/{study['id']}/images",
            data={"id": str(uuid4())} | values,
            files={"file": (file_name, create_jpeg() if content is None else content)},
        )

    async def post_document(self, content=None, file_name="kaart.pdf", **values):
        defaults = {"id": str(uuid4()), "title": "Zwangerschapskaart", "kind": "pregnancy_card"}
        return await self.send(
            "POST",
            "/documents",
            data=defaults | values,
            files={"file": (file_name, create_pdf() if content is None else content)},
        )

    async def create_study(self, *, shared=False, **values):
        study = (await self.post_study(**values)).raise_for_status().json()
        if shared:
            await self.set_sharing(shared=True, scanStudyIds=[study["id"]])
        return study

    async def create_image(self, study, **values):
        return (await self.post_image(study, **values)).raise_for_status().json()

    async def create_document(self, *, shared=False, **values):
        document = (await self.post_document(**values)).raise_for_status().json()
        if shared:
            await self.set_sharing(shared=True, documentIds=[document["id"]])
        return document

    async def set_sharing(self, **body):
        (await self.send("PUT", "/sharing", json=body)).raise_for_status()

    async def delete(self, path):
        (await self.send("DELETE", path)).raise_for_status()

    async def request_link(self, key, **params):
        return await self._api.get(
            f"{self._scenario.practice_url}/media/{key}/url",
            params=params,
            headers=self._scenario.staff_headers,
        )

    async def download_file(self, key, **params):
        link = (await self.request_link(key, **params)).raise_for_status().json()
        return await self._api.get(link["url"])
