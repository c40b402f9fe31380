import { expect, test } from 'vitest';
import { resources as english } from './locales/en';
import { resources as dutch } from './locales/nl';

/** Returns every key path with the sorted names of its interpolation variables. */
function listKeySignatures(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listKeySignatures(value, `${prefix}${key}.`);
    const variables = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort();
    return `${prefix}${key}(${variables.join(', ')})`;
  });
}

test('Dutch and English have the same keys and interpolation variables', () => {
  expect(listKeySignatures(dutch).sort()).toEqual(listKeySignatures(english).sort());
});
