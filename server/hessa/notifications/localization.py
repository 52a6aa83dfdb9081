"""Translation, and the formatting of values for Arabic and English sentences."""

import unicodedata
from datetime import date, time
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import get_args

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations
from flask import request
from flask_babel import Domain, format_date, format_time, get_locale

from hessa.notifications.models import Language

TRANSLATIONS_DIRECTORY = Path(__file__).parent / "translations"
SOURCE_LANGUAGE = "en"
DAY_PATTERNS = {"ar": "EEEE d MMMM", "en": "EEE d MMM"}

# Keeps a push under the APNs limit of 4,096 bytes.
MAX_USER_TEXT_LENGTH = 120
FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"
DIRECTION_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}
OPPOSITE_DIRECTION_CLASSES = {"ar": {"L"}, "en": {"R", "AL", "AN"}}


@cache
def load_translations(language: str) -> NullTranslations:
    """Compile the .po file in memory, so that no build step can be missed or go stale."""
    if language == SOURCE_LANGUAGE:
        return NullTranslations()
    compiled_catalog = BytesIO()
    with (TRANSLATIONS_DIRECTORY / f"{language}.po").open("rb") as source_file:
        write_mo(compiled_catalog, read_po(source_file))
    compiled_catalog.seek(0)
    return Translations(compiled_catalog)


class SourceCatalogDomain(Domain):
    def get_translations(self) -> NullTranslations:
        return load_translations(get_locale().language)


domain = SourceCatalogDomain()
gettext = domain.gettext
ngettext = domain.ngettext


def select_request_language() -> str:
    return request.accept_languages.best_match(get_args(Language), default=SOURCE_LANGUAGE)


def format_day(day: date) -> str:
    return format_date(day, DAY_PATTERNS[get_locale().language])


def format_clock_time(clock_time: time) -> str:
    return format_time(clock_time, "h:mm a", rebase=False)


def format_score(score: float) -> str:
    """A score has at most 8 digits, and is written the same in both languages."""
    return f"{score:.8g}"


def format_user_text(text: str) -> str:
    """Return text as one short line that cannot reorder the sentence around it."""
    line = "".join(
        character
        for character in " ".join(text.split())
        if unicodedata.bidirectional(character) not in DIRECTION_CONTROL_CLASSES
    )
    if len(line) > MAX_USER_TEXT_LENGTH:
        line = f"{line[: MAX_USER_TEXT_LENGTH - 1].rstrip()}…"
    opposite_classes = OPPOSITE_DIRECTION_CLASSES[get_locale().language]
    if opposite_classes.isdisjoint(map(unicodedata.bidirectional, line)):
        return line
    return f"{FIRST_STRONG_ISOLATE}{line}{POP_DIRECTIONAL_ISOLATE}"
