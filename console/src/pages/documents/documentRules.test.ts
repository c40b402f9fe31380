import { expect, test } from 'vitest';
import { deriveDocumentDetails, findReplacedCards } from './documentRules';

test.each([
  ['Uitslag_bloedonderzoek.PDF', 'Uitslag bloedonderzoek', 'other'],
  ['zwangerschapskaart_2027.01.pdf', 'zwangerschapskaart 2027.01', 'pregnancy_card'],
  ['Pregnancy-card', 'Pregnancy-card', 'pregnancy_card'],
  ['.pdf', '.pdf', 'other'],
])('the file %s gets the title %s and the kind %s', (fileName, title, kind) => {
  expect(deriveDocumentDetails(fileName)).toEqual({ title, kind });
});

const DOCUMENTS = [
  { id: 'new-card', kind: 'pregnancy_card', shared: false },
  { id: 'old-card', kind: 'pregnancy_card', shared: true },
  { id: 'hidden-card', kind: 'pregnancy_card', shared: false },
  { id: 'letter', kind: 'other', shared: true },
];

test.each([
  [['new-card'], ['old-card']],
  [['letter'], []],
  [['new-card', 'old-card'], []],
])('sharing %j replaces %j', (newlySharedIds, expectedIds) => {
  const newlyShared = DOCUMENTS.filter(({ id }) => newlySharedIds.includes(id));

  expect(findReplacedCards(DOCUMENTS, newlyShared).map(({ id }) => id)).toEqual(expectedIds);
});
