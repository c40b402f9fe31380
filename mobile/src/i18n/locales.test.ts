import { LANGUAGES, type Language } from '@kiem/common/languages';
import i18next from 'i18next';

import permissionTexts from '../../permission-texts.json';
import { activateLanguage } from '.';
import { loadLocale } from './loadLocale';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}|<\/?\w+>/g;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: Language) {
  return new Map(flattenMessages(loadLocale(language).messages));
}

function getPlaceholders(key: string, message: string) {
  // These forms may spell the number out, as Arabic does for one and two.
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return [...new Set(message.match(PLACEHOLDER))]
    .filter((placeholder) => !isCountOptional || placeholder !== '{{count}}')
    .sort()
    .join(' ');
}

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = getMessages(language);

  test('has exactly the English keys, with each of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = new Set(
      [...englishMessages.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key)
          ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
          : key,
      ),
    );

    expect({
      missingKeys: [...expectedKeys].filter((key) => !messages.get(key)?.trim()),
      unknownKeys: [...messages.keys()].filter((key) => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], unknownKeys: [] });
  });

  test('keeps the English placeholders and markup', () => {
    const changedMessages = [...messages].filter(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return getPlaceholders(key, message) !== getPlaceholders(key, englishMessage);
    });

    expect(changedMessages).toEqual([]);
  });
});

test('each language has both permission texts', () => {
  // The keys are the phone's locales, in which Chinese has a script subtag.
  const entries = Object.entries(permissionTexts).map(([locale, texts]) => [
    locale.split('-')[0],
    texts,
  ]);
  const expectedTexts = {
    faceId: expect.stringContaining('Kiem'),
    calendar: expect.stringContaining('Kiem'),
  };

  expect(Object.fromEntries(entries)).toEqual(
    Object.fromEntries(LANGUAGES.map((language) => [language, expectedTexts])),
  );
});

test('activateLanguage loads no other language', async () => {
  await activateLanguage('nl');

  expect(Object.keys(i18next.store.data)).toEqual(['nl']);
});
