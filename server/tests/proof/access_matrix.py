"""Who may use each route. A rule maps each refused caller to the status that she gets."""

from tests.proof.records import Caller

STAFF_CALLERS = {Caller.ASSISTANT, Caller.MIDWIFE, Caller.ADMIN}
APP_CALLERS = {Caller.CLIENT, Caller.OTHER_CLIENT, Caller.ADMIN_IN_APP}


def allow_only(callers, refusal_status):
    return dict.fromkeys(set(Caller) - callers, refusal_status) | SIGNED_IN


PUBLIC = {}
SIGNED_IN = {Caller.ANONYMOUS: 401, Caller.SIGNED_OUT_ADMIN: 401}
APP_SESSION = allow_only(APP_CALLERS, 403)
OWN_CLIENT = allow_only({Caller.CLIENT}, 404)
STAFF = allow_only(STAFF_CALLERS, 404)
ADMIN = STAFF | {Caller.ASSISTANT: 403, Caller.MIDWIFE: 403}
# The invitation's code grants access. A Bearer token is optional, but must be valid.
INVITED = {Caller.SIGNED_OUT_ADMIN: 401}

ACCESS_RULES = {
    "check_liveness": PUBLIC,
    "check_readiness": PUBLIC,
    "get_app_links": PUBLIC,
    "get_apple_app_site_association": PUBLIC,
    "get_android_asset_links": PUBLIC,
    "show_invite_page": PUBLIC,
    "show_reset_page": PUBLIC,
    "sign_in": PUBLIC,
    "verify_second_factor": PUBLIC,
    "resend_second_factor": PUBLIC,
    "refresh_session": PUBLIC,
    "sign_out": PUBLIC,
    "request_password_reset": PUBLIC,
    "reset_password": PUBLIC,
    "preview_invite": PUBLIC,
    "verify_invite_email": PUBLIC,
    "preview_staff_invite": PUBLIC,
    "accept_invite": INVITED,
    "accept_staff_invite": INVITED,
    "get_me": SIGNED_IN,
    "update_me": SIGNED_IN,
    "delete_me": SIGNED_IN,
    "change_password": SIGNED_IN,
    "verify_password": SIGNED_IN,
    "change_contact": SIGNED_IN,
    "confirm_contact": SIGNED_IN,
    "create_feedback": SIGNED_IN,
    "list_my_dossiers": SIGNED_IN,
    "stream_live_events": SIGNED_IN,
    "register_device": APP_SESSION,
    "list_my_appointments": OWN_CLIENT,
    "list_my_scans": OWN_CLIENT,
    "list_my_documents": OWN_CLIENT,
    "list_my_dossier_access": OWN_CLIENT,
    "get_my_practice": OWN_CLIENT,
    "get_my_media_link": OWN_CLIENT,
    "export_my_dossier": OWN_CLIENT,
    "get_practice": STAFF,
    "list_agenda": STAFF,
    "list_attention_items": STAFF,
    "search_dossiers": STAFF,
    "search_duplicate_dossiers": STAFF,
    "create_dossier": STAFF,
    "get_dossier": STAFF,
    "update_dossier": STAFF,
    "set_dossier_visibility": STAFF,
    "update_sharing": STAFF,
    "send_invitation": STAFF,
    "revoke_invitation": STAFF,
    "unlink_account": STAFF,
    "end_care": STAFF,
    "resume_care": STAFF,
    "list_appointments": STAFF,
    "create_appointment": STAFF,
    "update_appointment": STAFF,
    "change_appointment_status": STAFF,
    "delete_appointment": STAFF,
    "list_scan_studies": STAFF,
    "create_scan_study": STAFF,
    "update_scan_study": STAFF,
    "delete_scan_study": STAFF,
    "upload_scan_image": STAFF,
    "delete_scan_image": STAFF,
    "list_documents": STAFF,
    "upload_document": STAFF,
    "update_document": STAFF,
    "delete_document": STAFF,
    "get_media_link": STAFF,
    "export_dossier": STAFF,
    "list_dossier_events": STAFF,
    "update_practice": ADMIN,
    "list_members": ADMIN,
    "update_member": ADMIN,
    "remove_member": ADMIN,
    "invite_member": ADMIN,
    "revoke_member_invitation": ADMIN,
    "list_deleted_items": ADMIN,
    "purge_deleted_item": ADMIN,
    "list_practice_events": ADMIN,
    "list_audit_actors": ADMIN,
    "export_practice_events": ADMIN,
}


def list_allowed_callers(route_name):
    return [caller for caller in Caller if caller not in ACCESS_RULES[route_name]]


def get_allowed_headers(route_name, records):
    return records.headers[list_allowed_callers(route_name)[0]]
