from typing import Annotated

from pydantic import StringConstraints

from trachtblick.core.schemas import ApiModel, UserText


class FeedbackRequest(ApiModel):
    text: Annotated[UserText, StringConstraints(min_length=1, max_length=2000)]
    app_version: Annotated[UserText, StringConstraints(min_length=1, max_length=64)]
