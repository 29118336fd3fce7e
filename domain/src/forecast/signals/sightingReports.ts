import { DAY_MS } from '../../time/durations';
import {
  createGroundSignal,
  type SightingReport,
  type SignalContext,
  type SignalFunction,
} from './signalTypes';

export const MAX_REPORT_AGE_MS = 7 * DAY_MS;
const REPORT_HALF_LIFE_MS = 2 * DAY_MS;
const MAX_UNREPORTED_SIGNAL = 0.4;
/** Below the `worth` verdict, so that one user cannot produce it. */
const MAX_SINGLE_REPORT_SIGNAL = 0.65;

/** Keeps the latest report of each user from the 7 days before `now`. */
function listLatestReports(
  reports: SightingReport[],
  now: number,
): SightingReport[] {
  const recentReports = reports
    .filter(({ reportedAt }) => now - reportedAt < MAX_REPORT_AGE_MS)
    .sort((first, second) => first.reportedAt - second.reportedAt);
  return [
    ...new Map(recentReports.map((report) => [report.userId, report])).values(),
  ];
}

function getDecay(ageMs: number): number {
  return 0.5 ** (Math.max(0, ageMs) / REPORT_HALF_LIFE_MS);
}

function sumWeights(reports: SightingReport[], now: number): number {
  return reports.reduce(
    (sum, { reportedAt }) => sum + getDecay(now - reportedAt),
    0,
  );
}

/** The signal is the weighted mean of the reports and a prior that counts as one fresh report. */
export function createSightingReportsSignal({
  phenomenon,
  site,
  conditions,
  siteData,
}: SignalContext): SignalFunction {
  const { now } = conditions.period;
  const reports = listLatestReports(siteData.listReports(site), now);
  const seenReports = reports.filter(({ isSeen }) => isSeen);
  const seenWeight = sumWeights(seenReports, now);
  const totalWeight = sumWeights(reports, now);
  const prior = site.isDependable
    ? phenomenon.baseSignal
    : Math.min(phenomenon.baseSignal, MAX_UNREPORTED_SIGNAL);
  const maxValue =
    seenReports.length > 1 ? 1 : Math.max(prior, MAX_SINGLE_REPORT_SIGNAL);

  return ({ time }) => {
    const decay = getDecay(time - now);
    const value = (prior + seenWeight * decay) / (1 + totalWeight * decay);
    return createGroundSignal(Math.min(value, maxValue), {
      kind: 'sightingReports',
      seenCount: seenReports.length,
      notSeenCount: reports.length - seenReports.length,
    });
  };
}
