from fastapi import APIRouter

from trachtblick.accounts.dependencies import CurrentUser
from trachtblick.core.dependencies import ContextDependency, NowDependency, SessionDependency
from trachtblick.privacy.export import load_user_records
from trachtblick.privacy.schemas import AccountExport, Imprint

router = APIRouter(tags=["privacy"])


@router.get("/account/export")
def export_account(
    user: CurrentUser, session: SessionDependency, now: NowDependency
) -> AccountExport:
    return AccountExport(exported_at=now, records=load_user_records(session, user.id))


@router.get("/imprint")
async def get_imprint(context: ContextDependency) -> Imprint:
    settings = context.settings
    return Imprint(
        name=settings.imprint_name, address=settings.imprint_address, email=settings.imprint_email
    )
