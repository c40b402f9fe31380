from sqlalchemy import delete, select

from kiem.access.sessions import Caller
from kiem.context import Context
from kiem.models.audit import AuditAction
from kiem.models.dossier import Dossier
from kiem.models.user import Feedback, SessionAudience, UserSession
from kiem.services.accounts.account_log import record_account_activity
from kiem.services.accounts.sessions import end_sessions
from kiem.services.accounts.users import delete_pending_codes, list_memberships, lock_caller
from kiem.services.dossiers.invitations import unlink_account


async def delete_account(context: Context, caller: Caller) -> None:
    """Unlink the dossiers, which stay with their practices. Staff keep their console account."""
    user = await lock_caller(context, caller)
    dossiers = await context.db.scalars(
        select(Dossier)
        .where(Dossier.client_user_id == user.id)
        .order_by(Dossier.id)
        .with_for_update(key_share=True)
    )
    for dossier in dossiers.all():
        await unlink_account(context, caller.actor, dossier)
    await record_account_activity(context, user, AuditAction.DELETE, audience=SessionAudience.APP)

    if await list_memberships(context, user.id):
        user.phone = None
        await end_sessions(context, user.id, UserSession.audience == SessionAudience.APP)
        await delete_pending_codes(context, user.id)
        await context.db.execute(delete(Feedback).where(Feedback.user_id == user.id))
    else:
        await end_sessions(context, user.id)
        await context.db.delete(user)
