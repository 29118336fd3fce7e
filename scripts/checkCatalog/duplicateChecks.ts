import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import { normalizeText } from '../../server/src/utils/normalizeText';

/** The share of three-word sequences above which two descriptions are near-duplicates. */
const MAX_SHARED_TRIGRAM_FRACTION = 0.3;

export function checkUniqueValues(
  fieldName: string,
  values: string[],
): string[] {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map((value) => `${fieldName} "${value}" is not unique`);
}

function getTrigrams(text: string): Set<string> {
  const words = normalizeText(text).split(' ');
  return new Set(
    words.slice(2).map((_, index) => words.slice(index, index + 3).join(' ')),
  );
}

function checkSimilarDescriptions(phenomena: Phenomenon[]): string[] {
  const idsByTrigram = new Map<string, string[]>();
  return phenomena.flatMap(({ id, description }) => {
    const trigrams = getTrigrams(description);
    const sharedCountById = new Map<string, number>();
    for (const trigram of trigrams) {
      const otherIds = idsByTrigram.get(trigram) ?? [];
      otherIds.forEach((otherId) =>
        sharedCountById.set(otherId, (sharedCountById.get(otherId) ?? 0) + 1),
      );
      idsByTrigram.set(trigram, [...otherIds, id]);
    }
    return [...sharedCountById]
      .filter(
        ([, sharedCount]) =>
          sharedCount / trigrams.size > MAX_SHARED_TRIGRAM_FRACTION,
      )
      .map(
        ([otherId]) => `${id}: description is a near-duplicate of ${otherId}`,
      );
  });
}

export function checkDuplicates(phenomena: Phenomenon[]): string[] {
  return [
    ...checkUniqueValues(
      'id',
      phenomena.map(({ id }) => id),
    ),
    ...checkUniqueValues(
      'name',
      phenomena.map(({ name }) => normalizeText(name)),
    ),
    ...checkUniqueValues(
      'viewingTip',
      phenomena.map(({ viewingTip }) => viewingTip),
    ),
    ...checkUniqueValues(
      'site id',
      phenomena.flatMap(({ id, sites }) =>
        sites.map((site) => `${id}:${site.id}`),
      ),
    ),
    ...checkSimilarDescriptions(phenomena),
  ];
}
