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

/** Returns the shared pregnancy cards that a card among `newlySharedIds` replaces. */
export function findReplacedCards(
  documents: DossierDocument[],
  newlySharedIds: string[],
): DossierDocument[] {
  const cards = documents.filter(({ kind }) => kind === 'pregnancy_card');
  if (!cards.some(({ id }) => newlySharedIds.includes(id))) return [];
  return cards.filter(({ id, shared }) => shared && !newlySharedIds.includes(id));
}
