from decimal import ROUND_HALF_UP, Decimal


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def compute_percentage(part: Decimal | int, total: Decimal | int) -> int:
    return round_half_up(Decimal(part) * 100 / total)
