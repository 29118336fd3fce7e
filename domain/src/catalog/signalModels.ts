import { z } from 'zod';

const degreesSchema = z.number().min(0).max(360);
const altitudeSchema = z.number().min(-90).max(90);
const percentSchema = z.number().min(0).max(100);

export const monthDaySchema = z
  .string()
  .regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'expected MM-DD');

const seasonalSchema = z.strictObject({
  kind: z.literal('seasonal'),
  /** The signal is a bell curve around `date`, with standard deviation `spreadDays`. */
  peak: z
    .strictObject({ date: monthDaySchema, spreadDays: z.number().positive() })
    .optional(),
  /** The signal is 0 except every `periodYears` from `referenceYear`. */
  yearCycle: z
    .strictObject({ periodYears: z.int().min(2), referenceYear: z.int() })
    .optional(),
});

/** The naked-eye limiting magnitude at which an object first becomes visible. */
const requiredLimitingMagnitudeSchema = z.number().min(0).max(7);

const skyEventSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('fixedObject'),
    requiredLimitingMagnitude: requiredLimitingMagnitudeSchema,
  }),
  z.strictObject({ kind: z.literal('planet') }),
  z.strictObject({ kind: z.literal('opposition') }),
  z.strictObject({
    kind: z.literal('greatestElongation'),
    visibility: z.enum(['morning', 'evening']),
  }),
  z.strictObject({
    kind: z.literal('conjunction'),
    companionId: z.string(),
    maxSeparationDeg: z.number().positive(),
  }),
  z.strictObject({
    kind: z.literal('moonPhase'),
    /** The moon's ecliptic longitude minus the sun's: 0 is new, 180 is full. */
    phaseRangeDeg: z.tuple([degreesSchema, degreesSchema]),
    maxDistanceKm: z.number().positive().optional(),
  }),
  z.strictObject({
    kind: z.literal('eclipticGlow'),
    /** Ecliptic longitude relative to the sun: positive in the evening sky. */
    elongationDeg: z.number().min(-180).max(180),
    requiredLimitingMagnitude: requiredLimitingMagnitudeSchema,
  }),
]);
export type SkyEvent = z.infer<typeof skyEventSchema>;

const skyObjectSchema = z.strictObject({
  kind: z.literal('skyObject'),
  event: skyEventSchema,
});

/** The rate is `zhr × 10^(−slope × |solar longitude − peak|)`, in J2000 degrees. */
const meteorShowerSchema = z.strictObject({
  kind: z.literal('meteorShower'),
  startSolarLongitudeDeg: degreesSchema,
  peakSolarLongitudeDeg: degreesSchema,
  endSolarLongitudeDeg: degreesSchema,
  zhr: z.number().positive(),
  slopeRise: z.number().positive(),
  slopeFall: z.number().positive(),
  populationIndex: z.number().min(1),
});

const auroraSchema = z.strictObject({
  kind: z.literal('aurora'),
  /** Restricts the entry to naked-eye storms of at least this Kp. */
  minKp: z.number().min(0).max(9).optional(),
});

const eclipseSchema = z.strictObject({
  kind: z.literal('eclipse'),
  body: z.enum(['sun', 'moon']),
  eclipseKind: z.enum(['total', 'annular', 'partial', 'penumbral']),
});

const alignmentSchema = z.strictObject({
  kind: z.literal('alignment'),
  body: z.enum(['sun', 'moon']),
  altitudeRangeDeg: z.tuple([altitudeSchema, altitudeSchema]),
  /** Clockwise from the first value to the second, so [345, 15] spans north. */
  azimuthRangeDeg: z.tuple([degreesSchema, degreesSchema]).optional(),
  minMoonIlluminationPct: percentSchema.optional(),
  /** True when the sight lies opposite the body, as a bow or a lit cliff does. */
  isOppositeBody: z.boolean().optional(),
});

/** Each site names its own station, threshold and offset in `site.tide`. */
const tideSchema = z.strictObject({
  kind: z.literal('tide'),
  tideKind: z.enum(['high', 'low']),
});

const lunarCycleSchema = z.strictObject({
  kind: z.literal('lunarCycle'),
  phases: z.array(z.enum(['new', 'full'])).min(1),
  /** First and last day relative to the phase, inclusive; negative is before it. */
  dayRange: z.tuple([z.int(), z.int()]),
  /** True when the hour cannot be predicted, so only days are shown. */
  isHourUnknown: z.boolean().optional(),
});

const weatherConditionSchema = z.strictObject({
  kind: z.literal('weatherCondition'),
  minHumidityPct: percentSchema.optional(),
  maxHumidityPct: percentSchema.optional(),
  minPrecipitationMmPerHour: z.number().min(0.5).optional(),
  minGustKmh: z.number().min(0).optional(),
  maxGustKmh: z.number().min(0).optional(),
  minTemperatureC: z.number().optional(),
  maxTemperatureC: z.number().optional(),
});

const sightingReportsSchema = z.strictObject({
  kind: z.literal('sightingReports'),
});

export const signalModelSchema = z.discriminatedUnion('kind', [
  seasonalSchema,
  skyObjectSchema,
  meteorShowerSchema,
  auroraSchema,
  eclipseSchema,
  alignmentSchema,
  tideSchema,
  lunarCycleSchema,
  weatherConditionSchema,
  sightingReportsSchema,
]);
export type SignalModel = z.infer<typeof signalModelSchema>;
export type SignalModelOf<Kind extends SignalModel['kind']> = Extract<
  SignalModel,
  { kind: Kind }
>;
