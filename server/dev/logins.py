"""The test logins of `npm run dev` and the accounts of end-to-end tests."""

from datetime import datetime

from pydantic import Field
from sqlmodel import Session, select

from trachtblick.accounts.models import Locale, User
from trachtblick.accounts.passwords import hash_password
from trachtblick.alerts.rules import create_default_rules
from trachtblick.apiaries.schemas import ApiaryCreate
from trachtblick.apiaries.service import create_apiary, lock_apiaries
from trachtblick.core.schemas import ApiModel

PASSWORD = "Honigraum-2026"

SAMPLE_SITES = (
    ("Hausgarten Kassel", 51.30, 9.50, None),
    ("Streuobstwiese Witzenhausen", 51.34, 9.86, 150),
    ("Kaiserstuhl", 48.08, 7.67, 260),
    ("Rheinhessen", 49.83, 8.17, 170),
    ("Soester Börde", 51.57, 8.11, 95),
    ("Lüneburger Heide", 53.16, 9.96, 100),
    ("Ostholstein", 54.19, 10.82, 45),
    ("Uckermark", 53.25, 13.86, 60),
    ("Havelland", 52.38, 12.93, 35),
    ("Magdeburger Börde", 52.06, 11.44, 90),
    ("Oberharz", 51.80, 10.34, 570),
    ("Thüringer Becken", 51.10, 10.93, 170),
    ("Fränkische Schweiz", 49.72, 11.20, 420),
    ("Schwäbische Alb", 48.41, 9.49, 730),
    ("Hochschwarzwald", 47.90, 8.15, 870),
    ("Allgäu", 47.62, 10.27, 760),
    ("Wachau", 48.37, 15.42, 230),
    ("Südsteiermark", 46.75, 15.52, 310),
    ("Thurgau", 47.55, 9.20, 470),
    ("Emmental", 46.94, 7.78, 690),
)


class TestAccount(ApiModel):
    email: str
    password: str = PASSWORD
    email_verified: bool = True
    locale: Locale = Locale.DE
    apiary_count: int = Field(default=0, ge=0, le=len(SAMPLE_SITES))


TEST_LOGINS = (
    TestAccount(email="hobby@example.org", apiary_count=2),
    TestAccount(email="profi@example.org", apiary_count=20),
)


def create_account(session: Session, account: TestAccount, now: datetime) -> User:
    user = User(
        email=account.email,
        password_hash=hash_password(account.password),
        email_verified=account.email_verified,
        locale=account.locale,
        created_at=now,
    )
    session.add(user)
    for name, lat, lon, elevation_m in SAMPLE_SITES[: account.apiary_count]:
        body = ApiaryCreate(name=name, lat=lat, lon=lon, elevation_m=elevation_m)
        apiary = create_apiary(session, user.id, lock_apiaries(session, user.id), body, now)
        create_default_rules(session, apiary, user, now.date())
    session.commit()
    return user


def create_missing_logins(session: Session, now: datetime) -> None:
    for login in TEST_LOGINS:
        if session.exec(select(User.id).where(User.email == login.email)).first() is None:
            create_account(session, login, now)
