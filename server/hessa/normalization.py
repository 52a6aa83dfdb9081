"""Canonical forms of phones, codes and names, shared by both APIs and the roster import."""

import re
import unicodedata

import phonenumbers
from flask import current_app

CODE_PATTERN = re.compile(r"[A-Z0-9]{6,10}")
PHONE_PATTERN = re.compile(r"\(?\+?[0-9()./]+")
# Format characters (direction marks), separators (spaces), controls and dashes.
IGNORED_CATEGORIES = {"Cf", "Zs", "Cc", "Pd"}
# Characters that people type interchangeably in names; the tatweel is only decoration.
LETTER_FOLDING = str.maketrans("ىةیک’‘–—", "يهيك''--", "ـ")


def compact_identifier(text: str) -> str:
    """Drop spacing, dashes and direction marks, and convert digits and case to ASCII upper."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    ).upper()


def normalize_code(text: str) -> str:
    code = compact_identifier(text)
    if not CODE_PATTERN.fullmatch(code):
        raise ValueError("Expected 6 to 10 Latin letters or digits")
    return code


def normalize_phone(text: str) -> str:
    """Return the E.164 form. A number with no country prefix is in DEFAULT_PHONE_REGION."""
    error = ValueError("Expected a complete phone number, such as +201112345678")
    compact_phone = compact_identifier(text)
    # phonenumbers would read letters as keypad digits or as an extension.
    if not PHONE_PATTERN.fullmatch(compact_phone):
        raise error
    try:
        number = phonenumbers.parse(
            re.sub(r"^00", "+", compact_phone), current_app.config["DEFAULT_PHONE_REGION"]
        )
    except phonenumbers.NumberParseException:
        raise error from None
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def build_name_key(name: str) -> str:
    """Return a key that is equal for names differing only in case, spacing or diacritics."""
    letters = "".join(
        character
        for character in unicodedata.normalize("NFKD", name)
        if unicodedata.category(character) not in {"Mn", "Cf"}
    )
    return "".join(letters.translate(LETTER_FOLDING).casefold().split())
