from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from hessa.fees.models import PaymentMethod
from hessa.pagination import Page
from hessa.schemas import (
    InstantInput,
    Money,
    MoneyInput,
    Month,
    NoNullCharacter,
    PositiveMoneyInput,
    QueryModel,
    RequestModel,
    ResponseModel,
    ShortText,
    build_text_constraints,
)

ZERO = Decimal(0)

ReceiptNumber = Annotated[str, build_text_constraints(30), NoNullCharacter]


class ChargeRequest(RequestModel):
    student_id: UUID
    period: Month
    amount: MoneyInput = Field(description="Negative for a discount")
    description: ShortText


class ChargeResponse(ResponseModel):
    id: UUID
    student_id: UUID
    period: str
    amount: Money
    description: str


class ChargePage(Page[ChargeResponse]):
    pass


class PaymentRequest(RequestModel):
    student_id: UUID
    period: Month
    amount: PositiveMoneyInput
    method: PaymentMethod
    paid_at: InstantInput | None = Field(None, description="Default: the time of the request")
    receipt_no: ReceiptNumber | None = Field(None, description="Default: the next free number")


class PaymentResponse(ResponseModel):
    id: UUID
    student_id: UUID
    period: str
    amount: Money
    method: PaymentMethod
    paid_at: datetime
    receipt_no: str
    is_void: bool


class PaymentPage(Page[PaymentResponse]):
    pass


class FeesQuery(QueryModel):
    month: Month | None = Field(None, description="Default: this month in the teacher's time zone")
    term_id: UUID | None = None

    @field_validator("term_id")
    @classmethod
    def validate_single_period(cls, term_id: UUID | None, info: ValidationInfo) -> UUID | None:
        if term_id and info.data.get("month"):
            raise ValueError("Pass either month or termId, not both")
        return term_id


class Balance(ResponseModel):
    remaining: Money
    credit: Money

    @classmethod
    def from_amount_owed(cls, amount_owed: Decimal) -> Self:
        return cls(remaining=max(ZERO, amount_owed), credit=max(ZERO, -amount_owed))


class FeesResponse(Balance):
    """`remaining` and `credit` cover the selected period alone."""

    currency: str
    start_month: str
    end_month: str
    total_due: Money
    total_paid: Money
    previous_balance: Money = Field(description="Owed for earlier months; negative for a credit")
    balance: Balance = Field(description="Of all months up to endMonth")
    charges: list[ChargeResponse]
    payments: list[PaymentResponse] = Field(description="Newest first, voided ones included")
