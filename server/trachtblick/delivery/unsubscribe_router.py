"""The web pages behind the unsubscribe link. Only POST changes data, as RFC 8058 requires."""

from dataclasses import dataclass

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from trachtblick.accounts.models import Locale
from trachtblick.core.dependencies import ContextDependency, SessionDependency
from trachtblick.delivery.unsubscribe import find_subscriber, unsubscribe_user

TEMPLATES = Environment(loader=PackageLoader("trachtblick.delivery"), autoescape=True)


@dataclass(frozen=True)
class Page:
    heading: str
    text: str
    button_label: str | None = None


QUESTION_PAGES = {
    Locale.DE: Page(
        "Keine Meldungen mehr per E-Mail?",
        "Push-Meldungen und der Posteingang in der App bleiben, wie sie sind.",
        "Abbestellen",
    ),
    Locale.EN: Page(
        "Stop alerts by e-mail?",
        "Push alerts and the inbox in the app stay as they are.",
        "Unsubscribe",
    ),
}
CONFIRMATION_PAGES = {
    Locale.DE: Page(
        "Abbestellt", "Was bisher nur per E-Mail kam, findest du ab jetzt im Posteingang der App."
    ),
    Locale.EN: Page(
        "Unsubscribed", "Alerts that came only by e-mail now go to the inbox in the app."
    ),
}
# Without a user, the language is unknown.
INVALID_LINK_PAGE = Page(
    "Link ungültig / Invalid link",
    "Du kannst E-Mails in der App unter „Meldungen“ abschalten. / "
    "You can turn e-mails off in the app under “Alerts”.",
)

router = APIRouter(include_in_schema=False)


@router.get("/unsubscribe")
def show_unsubscribe_question(
    context: ContextDependency, session: SessionDependency, token: str = ""
) -> HTMLResponse:
    user = find_subscriber(session, token, context.settings)
    if user is None:
        return _render_page(INVALID_LINK_PAGE, Locale.DE, status_code=404)
    return _render_page(QUESTION_PAGES[user.locale], user.locale)


@router.post("/unsubscribe")
def unsubscribe_from_mail(
    context: ContextDependency, session: SessionDependency, token: str = ""
) -> HTMLResponse:
    user = find_subscriber(session, token, context.settings)
    if user is None:
        return _render_page(INVALID_LINK_PAGE, Locale.DE, status_code=404)
    unsubscribe_user(session, user)
    session.commit()
    return _render_page(CONFIRMATION_PAGES[user.locale], user.locale)


def _render_page(page: Page, locale: Locale, status_code: int = 200) -> HTMLResponse:
    html = TEMPLATES.get_template("unsubscribe.html").render(page=page, locale=locale)
    return HTMLResponse(html, status_code)
