from kiem.access.sessions import Caller
from kiem.context import Context
from kiem.models.user import Feedback
from kiem.schemas.accounts.profile import FeedbackCreate
from kiem.services.accounts import rate_limits
from kiem.services.accounts.rate_limits import enforce_network_limit, enforce_rate_limit
from kiem.services.accounts.users import lock_caller
from kiem.services.messages.mail import queue_feedback


async def submit_feedback(context: Context, caller: Caller, feedback: FeedbackCreate) -> None:
    await enforce_rate_limit(context, rate_limits.FEEDBACK_BY_ACCOUNT, caller.user_id)
    await enforce_network_limit(context, rate_limits.FEEDBACK_BY_NETWORK)
    user = await lock_caller(context, caller)
    context.db.add(Feedback(user_id=user.id, kind=feedback.kind, body=feedback.body))
    await queue_feedback(context, kind=feedback.kind, body=feedback.body, reply_to=user.email)
