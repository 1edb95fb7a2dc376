"""The test logins of `logins.json`, which the Node scripts read too."""

import json
from pathlib import Path

_document = json.loads(Path(__file__).with_name("logins.json").read_text())

PASSWORD: str = _document["password"]
EMAILS_BY_ROLE: dict[str, str] = {login["role"]: login["email"] for login in _document["logins"]}
LOGIN_DOMAIN = EMAILS_BY_ROLE["Administrator"].partition("@")[2]


def replace_domain(email: str, domain: str) -> str:
    return f"{email.partition('@')[0]}@{domain}"
