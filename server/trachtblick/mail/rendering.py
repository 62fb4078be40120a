"""The text and HTML layout of every mail."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from trachtblick.accounts.models import Locale
from trachtblick.mail.mailer import MailContent

TEMPLATES = Environment(
    loader=PackageLoader("trachtblick.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class Row:
    label: str
    text: str


@dataclass(frozen=True)
class Section:
    heading: str
    rows: Sequence[Row]


@dataclass(frozen=True)
class UnsubscribeLink:
    label: str
    url: str


def render_mail(
    locale: Locale,
    subject: str,
    footer: str,
    *,
    introduction: str | None = None,
    code: str | None = None,
    sections: Sequence[Section] = (),
    unsubscribe_link: UnsubscribeLink | None = None,
) -> MailContent:
    """Lay out a mail. All arguments are plain text, which the HTML part escapes."""
    values = {
        "locale": locale,
        "subject": subject,
        "introduction": introduction,
        "sections": sections,
        "footer": footer,
        "code": code,
        "unsubscribe_link": unsubscribe_link,
    }
    return MailContent(
        subject=subject,
        text=TEMPLATES.get_template("mail.txt").render(values),
        html=TEMPLATES.get_template("mail.html").render(values),
        headers=_create_unsubscribe_headers(unsubscribe_link) if unsubscribe_link else {},
    )


def _create_unsubscribe_headers(link: UnsubscribeLink) -> dict[str, str]:
    """Return the one-click headers of RFC 8058."""
    return {
        "List-Unsubscribe": f"<{link.url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
