import { phenomenonSummarySchema } from '@earthshine/domain/catalog/catalogApi';
import { savedEntryFieldsSchema } from '@earthshine/domain/journal/journalApi';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { removeInvalidCharacters } from '@earthshine/domain/sync/userText';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import {
  getUtcOffsetMinutes,
  type TimeZoneRules,
  timeZoneRulesSchema,
} from '@earthshine/domain/time/timeZone';
import { z } from 'zod';
import type { LocaleService } from '../../services/coreServices';
import {
  getSightingName,
  getSightingZone,
  type Sighting,
} from './journalEntry';

/** The state of the editor's form. */
export const entryDraftSchema = savedEntryFieldsSchema
  .pick({
    customType: true,
    lat: true,
    lon: true,
    placeName: true,
    notes: true,
    rating: true,
  })
  .extend({
    name: z.string(),
    /** Null for a freely typed `name`. */
    phenomenon: phenomenonSummarySchema.nullable(),
    time: z.number(),
    /** True until the user sets the time. */
    isNow: z.boolean(),
    /** Null for the phone's zone. */
    timeZoneRules: timeZoneRulesSchema.nullable(),
  });
export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** What was seen. */
export type Subject = Pick<EntryDraft, 'name' | 'phenomenon' | 'customType'>;

export function createDraft(
  now: number,
  subject: Partial<Subject> = {},
): EntryDraft {
  return {
    name: '',
    phenomenon: null,
    customType: null,
    ...subject,
    time: now,
    isNow: true,
    timeZoneRules: null,
    lat: null,
    lon: null,
    placeName: null,
    notes: '',
    rating: null,
  };
}

export function toDraft(sighting: Sighting): EntryDraft {
  return {
    ...sighting,
    name: getSightingName(sighting),
    time: Date.parse(sighting.observedAt),
    isNow: false,
    timeZoneRules: getSightingZone(sighting),
  };
}

export function getDraftOffsetMinutes(
  { time, timeZoneRules }: EntryDraft,
  locale: LocaleService,
): number {
  return timeZoneRules
    ? getUtcOffsetMinutes(time, timeZoneRules)
    : locale.getUtcOffsetMinutes(time);
}

/** Shifts the time of `draft`, so that its own offset shows the clock time that `offsetMinutes` showed. */
function keepClockTime(
  draft: EntryDraft,
  offsetMinutes: number,
  locale: LocaleService,
): EntryDraft {
  const shiftMinutes = offsetMinutes - getDraftOffsetMinutes(draft, locale);
  return { ...draft, time: draft.time + shiftMinutes * MINUTE_MS };
}

/** `time` comes from a picker at the draft's offset, which can differ from the offset on the picked date. */
export function setDraftTime(
  draft: EntryDraft,
  time: number,
  locale: LocaleService,
): EntryDraft {
  return keepClockTime(
    { ...draft, time, isNow: false },
    getDraftOffsetMinutes(draft, locale),
    locale,
  );
}

/** "Now" stays the same instant at the new place, and a time that the user set stays the same clock time. */
export function setDraftPlace(
  draft: EntryDraft,
  place: NamedPlace | null,
  locale: LocaleService,
): EntryDraft {
  if (!place) {
    return { ...draft, lat: null, lon: null, placeName: null };
  }
  const { lat, lon, name: placeName } = place;
  // The phone knows the past offsets of its own zone, which the server's rules omit.
  const isPhoneZone = place.timeZoneRules?.timeZone === locale.getTimeZone();
  const timeZoneRules = isPhoneZone ? null : place.timeZoneRules;
  const movedDraft = { ...draft, lat, lon, placeName, timeZoneRules };
  return draft.isNow
    ? movedDraft
    : keepClockTime(movedDraft, getDraftOffsetMinutes(draft, locale), locale);
}

/** Keeps the clock time. Ignores a neighboring zone, which a rounded position can yield. A saved entry's zone has no name. */
export function setDraftZoneRules(
  draft: EntryDraft,
  timeZoneRules: TimeZoneRules,
  locale: LocaleService,
): EntryDraft {
  const timeZone = draft.timeZoneRules?.timeZone;
  return timeZone === '' || timeZone === timeZoneRules.timeZone
    ? keepClockTime(
        { ...draft, timeZoneRules },
        getDraftOffsetMinutes(draft, locale),
        locale,
      )
    : draft;
}

export function toSighting(draft: EntryDraft, locale: LocaleService): Sighting {
  const { phenomenon, lat, lon, placeName, rating } = draft;
  return {
    phenomenon: phenomenon && phenomenonSummarySchema.parse(phenomenon),
    phenomenonId: phenomenon?.id ?? null,
    customName: phenomenon ? null : removeInvalidCharacters(draft.name).trim(),
    customType: phenomenon ? null : draft.customType,
    observedAt: toIsoTime(draft.time),
    utcOffsetMinutes: getDraftOffsetMinutes(draft, locale),
    lat,
    lon,
    placeName,
    notes: removeInvalidCharacters(draft.notes),
    rating,
  };
}
