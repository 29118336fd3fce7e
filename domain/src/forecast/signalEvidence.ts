import { z } from 'zod';
import { skyClassSchema } from '../astronomy/skyBrightness';
import { inputSourceSchema } from '../weather/weatherTypes';

/** Epoch ms of the event itself, which can lie outside the viewing window. */
const eventTime = z.number();

/** The inputs behind a signal value, from which the app explains it. */
export const signalEvidenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('seasonal'),
    /** Negative before the usual peak date; null when the entry has none. */
    daysFromPeak: z.number().nullable(),
    cycleYear: z.int().nullable(),
  }),
  z.object({ kind: z.literal('faintObject'), skyClass: skyClassSchema }),
  z.object({ kind: z.literal('planet'), magnitude: z.number() }),
  z.object({ kind: z.literal('opposition'), eventTime }),
  z.object({ kind: z.literal('greatestElongation'), eventTime }),
  z.object({ kind: z.literal('conjunction'), separationDeg: z.number() }),
  z.object({ kind: z.literal('moonPhase'), illuminationPct: z.number() }),
  z.object({
    kind: z.literal('meteorShower'),
    meteorsPerHour: z.number(),
    skyClass: skyClassSchema,
  }),
  z.object({
    kind: z.literal('aurora'),
    kpIndex: z.number(),
    requiredKp: z.number(),
    kpSource: inputSourceSchema,
  }),
  z.object({
    kind: z.literal('eclipse'),
    eventTime,
    /** The covered share of the disk; null when the maximum is below the horizon. */
    obscurationPct: z.number().nullable(),
    /** Totality or annularity, in epoch ms. */
    centralPhase: z.object({ start: z.number(), end: z.number() }).nullable(),
  }),
  z.object({ kind: z.literal('alignment'), body: z.enum(['sun', 'moon']) }),
  z.object({
    kind: z.literal('tide'),
    eventTime,
    tideKind: z.enum(['high', 'low']),
    heightM: z.number(),
    stationName: z.string(),
  }),
  z.object({
    kind: z.literal('lunarCycle'),
    eventTime,
    phase: z.enum(['new', 'full']),
  }),
  z.object({
    kind: z.literal('weatherCondition'),
    match: z.enum(['met', 'marginal', 'unknown']),
  }),
  z.object({
    kind: z.literal('sightingReports'),
    seenCount: z.int(),
    notSeenCount: z.int(),
  }),
]);
export type SignalEvidence = z.infer<typeof signalEvidenceSchema>;
