from datetime import timedelta

from fastapi import APIRouter

from trachtblick.accounts.dependencies import RateLimiterDependency, WritableUser
from trachtblick.accounts.rate_limits import RateLimit
from trachtblick.core.dependencies import NowDependency, SessionDependency
from trachtblick.feedback.models import Feedback
from trachtblick.feedback.schemas import FeedbackRequest

FEEDBACK_PER_USER = RateLimit("feedback_per_user", 20, timedelta(hours=1))

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=204)
def send_feedback(
    body: FeedbackRequest,
    user: WritableUser,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
    now: NowDependency,
) -> None:
    rate_limiter.count_request(FEEDBACK_PER_USER, str(user.id))
    session.add(
        Feedback(user_id=user.id, text=body.text, app_version=body.app_version, created_at=now)
    )
    session.commit()
