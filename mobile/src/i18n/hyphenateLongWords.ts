import type { Language } from '@kiem/common/languages';

interface Hyphenator {
  hyphenateSync: (text: string) => string;
}

// A language's patterns are evaluated only once one of its words is too long.
const HYPHENATOR_LOADERS: Partial<Record<Language, () => Hyphenator>> = {
  nl: () => require<Hyphenator>('hyphen/nl'),
  en: () => require<Hyphenator>('hyphen/en-us'),
  tr: () => require<Hyphenator>('hyphen/tr'),
  pl: () => require<Hyphenator>('hyphen/pl'),
  de: () => require<Hyphenator>('hyphen/de-1996'),
  fr: () => require<Hyphenator>('hyphen/fr'),
  es: () => require<Hyphenator>('hyphen/es'),
  uk: () => require<Hyphenator>('hyphen/uk'),
};

/** In an e-mail address, a host name or a code, a hyphen would read as part of the value. */
const LITERAL_VALUE = /[@\d]|\.\w/;

// In these languages a Latin word is Dutch: the name of a practice or the title of a document.
const NON_LATIN_LANGUAGES: Language[] = ['ar', 'uk', 'zh'];
const LATIN_WORD = /^[(]?[a-z]+[).,]*$/i;

/** Adds soft hyphens to words longer than `maxWordLength`, which iOS would break at any letter. */
export function hyphenateLongWords(
  text: string,
  language: Language,
  maxWordLength: number,
): string {
  return text.replace(/\S+/g, (word) => {
    if (word.length <= maxWordLength || LITERAL_VALUE.test(word)) return word;
    const isDutch = NON_LATIN_LANGUAGES.includes(language) && LATIN_WORD.test(word);
    return HYPHENATOR_LOADERS[isDutch ? 'nl' : language]?.().hyphenateSync(word) ?? word;
  });
}
