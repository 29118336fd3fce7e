import { Formatter } from '@earthshine/domain/format/Formatter';
import { listQualifications } from '../../../src/utils/forecastText/caveatText';
import { summarizeWindow } from '../../../src/utils/forecastText/factorText';
import {
  formatBetterWindow,
  formatViewingAdvice,
  formatWindowTime,
  listComparisons,
} from '../../../src/utils/forecastText/windowText';

function createFormatter(settings = {}) {
  return new Formatter({
    now: Date.parse('2027-01-08T12:00Z'),
    units: 'metric',
    timeFormat: '24h',
    locale: { getUtcOffsetMinutes: () => 0 },
    timeZoneRules: null,
    ...settings,
  });
}

function listLabels(fields) {
  const window = {
    caveats: [],
    evidence: { kind: 'planet' },
    peakAt: '2027-01-08T22:00Z',
    staleAt: '2027-01-08T18:00Z',
    ...fields,
  };
  return listQualifications(window, createFormatter()).map(
    ({ label }) => label,
  );
}

it.each([
  ['2027-01-08T11:00Z', '2027-01-08T14:00Z', 'Now – 14:00'],
  ['2027-01-08T14:00Z', '2027-01-08T16:00Z', 'Today 14:00 – 16:00'],
  ['2027-01-08T21:00Z', '2027-01-09T00:30Z', 'Tonight 21:00 – 00:30'],
  ['2027-01-09T01:00Z', '2027-01-09T03:00Z', 'Tonight 01:00 – 03:00'],
  ['2027-01-09T09:45Z', '2027-01-09T13:30Z', 'Sat 09:45 – 13:30'],
  ['2027-01-09T03:15Z', '2027-01-09T23:45Z', 'Sat 03:15 – 23:45'],
  ['2027-01-09T01:15Z', '2027-01-10T01:15Z', 'Sat 01:15 – Sun 01:15'],
])('formats the window from %s to %s as "%s"', (start, end, expected) => {
  expect(formatWindowTime({ start, end }, createFormatter())).toBe(expected);
});

it.each([
  [-30, 'Tonight 16:45 – 21:00'],
  [20, 'Today 16:45 – 21:00'],
])(
  'formats an afternoon window that peaks with the sun at %d° as "%s"',
  (sunAltitudeDeg, expected) => {
    const window = {
      start: '2027-01-08T16:45Z',
      end: '2027-01-08T21:00Z',
      conditions: { sunAltitudeDeg },
    };

    expect(formatWindowTime(window, createFormatter())).toBe(expected);
  },
);

it.each([
  ['worth', 'A reliable sight at this time of year, going by past seasons'],
  ['possible', 'A fair chance at this time of year, going by past seasons'],
])('summarizes a seasonal window with the verdict %s', (verdict, expected) => {
  const window = {
    verdict,
    evidence: { kind: 'seasonal', daysFromPeak: null },
    conditions: { isCloudRelevant: false },
  };

  expect(summarizeWindow(window, createFormatter())).toBe(expected);
});

it('summarizes a sight on the ground by its evidence, not by the clear sky', () => {
  const window = {
    target: null,
    evidence: { kind: 'seasonal', daysFromPeak: -2 },
    conditions: { isCloudRelevant: true, cloudCoverPct: 10 },
  };

  expect(summarizeWindow(window, createFormatter())).toBe(
    '2 days before its usual peak',
  );
});

it.each([
  ['sun', 90, 'Best around 13:00, with the sun overhead'],
  ['sun', 20, 'Best around 13:00, with the sun south, 20° up'],
  ['sun', null, 'Look south, best around 13:00'],
  ['moon', 20, 'Look south, 20° up, best around 13:00'],
])(
  'formats the advice for a %s alignment at altitude %s as "%s"',
  (body, altitudeDeg, expected) => {
    const window = {
      peakAt: '2027-01-08T13:00Z',
      end: '2027-01-08T14:00Z',
      target: { azimuthDeg: 180, altitudeDeg },
      evidence: { kind: 'alignment', body },
    };

    expect(formatViewingAdvice(window, createFormatter())).toBe(expected);
  },
);

it('gives no direction when the peak was over an hour ago', () => {
  const window = {
    peakAt: '2027-01-08T10:45Z',
    end: '2027-01-08T14:00Z',
    target: { azimuthDeg: 180, altitudeDeg: 40 },
    evidence: { kind: 'planet' },
  };

  expect(formatViewingAdvice(window, createFormatter())).toBeNull();
});

it('does not attribute a clouded-out score to city light', () => {
  const item = {
    observer: { score: 1, skyClass: 'suburban' },
    window: { caveats: ['clouded'], evidence: { skyClass: 'dark' } },
  };

  expect(listComparisons(item, createFormatter())).toEqual(['Right here: 1']);
});

it('gives no hour for a window whose hour is unknown', () => {
  const window = {
    start: '2027-01-09T08:00Z',
    end: '2027-01-09T16:00Z',
    isHourUnknown: true,
  };

  expect(formatWindowTime(window, createFormatter())).toBe(
    'Sat, ask locally for the time',
  );
});

it('gives a better window its day, score and caveats', () => {
  const betterWindow = {
    start: '2027-01-09T21:00Z',
    score: 88,
    caveats: ['lowHorizon'],
  };

  expect(formatBetterWindow({ betterWindow }, createFormatter())).toBe(
    'Better on Saturday: 88 (low on horizon)',
  );
});

it('calls a better window after midnight early', () => {
  const betterWindow = { start: '2027-01-10T00:30Z', score: 88, caveats: [] };

  expect(formatBetterWindow({ betterWindow }, createFormatter())).toBe(
    'Better early Sunday: 88',
  );
});

it('labels cloud on an estimate as usual, not as forecast', () => {
  const conditions = {
    weatherSource: 'estimate',
    isCloudRelevant: true,
    cloudCoverPct: 80,
  };

  expect(listLabels({ caveats: ['clouded'], conditions })).toEqual([
    'Usually cloudy',
    'Typical weather',
  ]);
});

it('does not mention estimated weather where cloud is irrelevant', () => {
  expect(
    listLabels({
      conditions: { weatherSource: 'estimate', isCloudRelevant: false },
    }),
  ).toEqual([]);
});

it('labels an estimated Kp', () => {
  expect(
    listLabels({
      conditions: {},
      evidence: { kind: 'aurora', kpSource: 'estimate' },
    }),
  ).toEqual(['Typical activity']);
});

it('formats a distance in miles', () => {
  expect(createFormatter({ units: 'imperial' }).formatDistance(300)).toBe(
    '186 mi',
  );
});

it('formats a time on the 12-hour clock', () => {
  expect(
    createFormatter({ timeFormat: '12h' }).formatTime('2027-01-08T00:05Z'),
  ).toBe('12:05\u00a0AM');
});

it('names a half-hour time zone', () => {
  const timeZoneRules = {
    timeZone: 'Asia/Kolkata',
    utcOffsets: [{ startsAt: 0, offsetMinutes: 330 }],
  };

  expect(createFormatter({ timeZoneRules }).formatForeignTimeZone()).toBe(
    'UTC+5:30',
  );
});
