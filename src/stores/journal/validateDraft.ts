import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@earthshine/domain/journal/journalApi';
import { countCharacters, isBlankText } from '@earthshine/domain/sync/userText';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import type { EntryDraft } from './entryDraft';

/** Allows for a rounded time, and for another phone's clock. */
const FUTURE_TOLERANCE_MS = 15 * MINUTE_MS;

/** In the order of the form. */
const VALIDATED_FIELDS = ['name', 'time', 'notes'] as const;
type ValidatedField = (typeof VALIDATED_FIELDS)[number];
type DraftErrors = Record<ValidatedField, string | null>;

function describeExcess(text: string, maxLength: number): string | null {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `Use at most ${maxLength.toLocaleString('en-US')} characters. That's ${excessCount.toLocaleString('en-US')} too many.`
    : null;
}

export function validateDraft(
  { name, time, notes }: EntryDraft,
  now: number,
): DraftErrors {
  return {
    name: isBlankText(name)
      ? 'Say what you saw.'
      : describeExcess(name.trim(), MAX_NAME_LENGTH),
    time:
      time > now + FUTURE_TOLERANCE_MS
        ? "That's in the future. Was it the day before?"
        : null,
    notes: describeExcess(notes, MAX_NOTES_LENGTH),
  };
}

export function findInvalidField(
  errors: DraftErrors,
): ValidatedField | undefined {
  return VALIDATED_FIELDS.find((field) => errors[field] !== null);
}
