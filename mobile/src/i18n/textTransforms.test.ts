import { convertToUpperCase } from './textTransforms';

test.each([
  ['tr', 'ikinci ay sırası', 'İKİNCİ AY SIRASI'],
  ['nl', 'mijn praktijk', 'MIJN PRAKTIJK'],
] as const)('converts to uppercase by the rules of %s', (language, text, expectedText) => {
  expect(convertToUpperCase(text, language)).toBe(expectedText);
});
