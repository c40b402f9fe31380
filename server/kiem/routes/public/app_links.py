"""Where the app is installed from, and the files that let an invite link open it."""

from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse

from kiem.routes.dependencies import get_resources
from kiem.schemas.base import ApiModel
from kiem.settings import APP_ID

router = APIRouter(tags=["public"])


class AppLinks(ApiModel):
    ios_store_url: str | None
    android_store_url: str | None


@router.get("/app-links")
async def get_app_links(request: Request) -> AppLinks:
    return AppLinks.model_validate(get_resources(request).settings)


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
async def get_apple_app_site_association(request: Request) -> JSONResponse:
    team_id = get_resources(request).settings.apple_team_id
    app_ids = [f"{team_id}.{APP_ID}"] if team_id else []
    return JSONResponse(
        {
            "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/invite"}]}]},
            "webcredentials": {"apps": app_ids},
        }
    )


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
async def get_android_asset_links(request: Request) -> JSONResponse:
    fingerprints = get_resources(request).settings.android_certificate_fingerprints
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints.upper().replace(",", " ").split(),
        },
    }
    return JSONResponse([statement] if fingerprints else [])
