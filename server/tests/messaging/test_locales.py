from string import Formatter

import pytest

from kiem.models.user import Language
from kiem.services.messages.texts import load_texts

TRANSLATED_LANGUAGES = [language for language in Language if language != Language.EN]


def flatten_texts(language):
    return {
        f"{section}.{key}": text
        for section, texts in load_texts(language).items()
        for key, text in texts.items()
    }


def describe_structure(language):
    return {
        key: (sorted(name for _, name, _, _ in Formatter().parse(text) if name), text.count("*"))
        for key, text in flatten_texts(language).items()
    }


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_locale_has_the_keys_placeholders_and_accent_marks_of_english(language):
    assert describe_structure(language) == describe_structure(Language.EN)


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_locale_has_no_empty_or_english_text(language):
    english_texts = flatten_texts(Language.EN)

    untranslated_keys = [
        key for key, text in flatten_texts(language).items() if text in ("", english_texts[key])
    ]

    assert untranslated_keys == []
