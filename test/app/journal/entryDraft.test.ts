import { entryFieldsSchema } from '@earthshine/domain/journal/journalApi';
import fc from 'fast-check';
import {
  createDraft,
  setDraftPlace,
  setDraftTime,
  setDraftZoneRules,
  toDraft,
  toSighting,
} from '../../../src/stores/journal/entryDraft';
import { JOURNAL_FORMAT } from '../../../src/stores/journal/journalEntry';
import { validateDraft } from '../../../src/stores/journal/validateDraft';
import { checkProperty } from '../../support/checkProperty';

const NOW = '2027-01-08T16:00:00.000Z';
const OSLO_LOCALE = {
  getTimeZone: () => 'Europe/Oslo',
  getUtcOffsetMinutes: (time) =>
    time < Date.parse('2026-10-25T01:00Z') ? 120 : 60,
};
const TOKYO = {
  name: 'Tokyo',
  lat: 35.69,
  lon: 139.69,
  timeZoneRules: {
    timeZone: 'Asia/Tokyo',
    utcOffsets: [{ startsAt: 0, offsetMinutes: 540 }],
  },
};
const NEW_DRAFT = createDraft(Date.parse(NOW), { name: 'Fogbow' });

it('keeps the instant of "now" when the place changes', () => {
  const draft = setDraftPlace(NEW_DRAFT, TOKYO, OSLO_LOCALE);

  expect(toSighting(draft, OSLO_LOCALE)).toMatchObject({
    observedAt: NOW,
    utcOffsetMinutes: 540,
  });
});

it('keeps a clock time that the user set when the place changes', () => {
  const timedDraft = setDraftTime(
    NEW_DRAFT,
    Date.parse('2027-01-02T21:00+01:00'),
    OSLO_LOCALE,
  );

  const { time } = setDraftPlace(timedDraft, TOKYO, OSLO_LOCALE);

  expect(time).toBe(Date.parse('2027-01-02T21:00+09:00'));
});

it('keeps the picked clock time on a date with another UTC offset', () => {
  const { time } = setDraftTime(
    NEW_DRAFT,
    Date.parse('2026-07-01T21:00+01:00'),
    OSLO_LOCALE,
  );

  expect(time).toBe(Date.parse('2026-07-01T21:00+02:00'));
});

it('keeps the UTC offset of an entry that is edited in another zone', () => {
  const sighting = toSighting(
    setDraftPlace(NEW_DRAFT, TOKYO, OSLO_LOCALE),
    OSLO_LOCALE,
  );

  expect(toSighting(toDraft(sighting), OSLO_LOCALE)).toEqual(sighting);
});

it("ignores the rules of another zone than the place's", () => {
  const draft = setDraftPlace(NEW_DRAFT, TOKYO, OSLO_LOCALE);
  const rules = {
    timeZone: 'Asia/Sakhalin',
    utcOffsets: [{ startsAt: 0, offsetMinutes: 660 }],
  };

  expect(setDraftZoneRules(draft, rules, OSLO_LOCALE)).toEqual(draft);
});

it('keeps any printable notes unchanged', () => {
  checkProperty(
    fc.property(fc.string({ unit: 'grapheme' }), (notes) => {
      expect(toSighting({ ...NEW_DRAFT, notes }, OSLO_LOCALE).notes).toBe(
        notes,
      );
    }),
  );
});

it('turns any typed text into fields that the server accepts', () => {
  const text = fc.string({
    unit: fc.constantFrom('\0', '\ud83c', '\udf0c', 'a'),
  });
  checkProperty(
    fc.property(text, text, (name, notes) => {
      const sighting = toSighting({ ...NEW_DRAFT, name, notes }, OSLO_LOCALE);
      const fields = JOURNAL_FORMAT.toRequestFields(sighting);
      expect(entryFieldsSchema.safeParse(fields).error).toBeUndefined();
    }),
  );
});

it('refuses a name that has only invisible characters', () => {
  const errors = validateDraft(
    { ...NEW_DRAFT, name: '\u200B ' },
    Date.parse(NOW),
  );

  expect(errors.name).toBe('Say what you saw.');
});
