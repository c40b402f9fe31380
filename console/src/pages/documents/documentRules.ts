import type { DocumentDetails, DossierDocument } from '@/api/documents';

const TITLE_MAX_LENGTH = 200;
const PREGNANCY_CARD_PATTERN = /zwangerschaps?[ -]?kaart|pregnancy[ -]?card/i;

/** Returns the initial title and kind of an uploaded file. */
export function deriveDocumentDetails(fileName: string): DocumentDetails {
  const stem = fileName
    .replace(/\.pdf$/i, '')
    .replaceAll('_', ' ')
    .trim();
  const title = [...(stem || fileName)].slice(0, TITLE_MAX_LENGTH).join('');
  return { title, kind: PREGNANCY_CARD_PATTERN.test(title) ? 'pregnancy_card' : 'other' };
}

/** Returns the shared pregnancy cards in `documents` that a card among `newlyShared` replaces. */
export function findReplacedCards(
  documents: DossierDocument[],
  newlyShared: DossierDocument[],
): DossierDocument[] {
  if (!newlyShared.some(isPregnancyCard)) return [];
  return documents
    .filter((document) => document.shared && isPregnancyCard(document))
    .filter((card) => !newlyShared.some(({ id }) => id === card.id));
}

export function isPregnancyCard({ kind }: DossierDocument): boolean {
  return kind === 'pregnancy_card';
}
