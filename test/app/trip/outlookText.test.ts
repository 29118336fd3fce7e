import { Formatter } from '@earthshine/domain/format/Formatter';
import { formatNextDate } from '../../../src/utils/outlookText';

function formatRun(kind, start, end) {
  const formatter = new Formatter({
    now: Date.parse('2027-01-08T12:00Z'),
    locale: { getUtcOffsetMinutes: () => 0 },
  });
  return formatNextDate({ kind, start, end }, formatter);
}

it('gives the first and last day of a future sun alignment', () => {
  expect(
    formatRun('sunAlignment', '2027-02-11T17:29Z', '2027-02-28T17:39Z'),
  ).toBe('Feb 11 – Feb 28');
});

it('gives only the last day of a sun alignment that has begun', () => {
  expect(
    formatRun('sunAlignment', '2027-01-08T10:15Z', '2027-01-16T10:24Z'),
  ).toBe('Until Jan 16');
});

it('dates a night that ends after midnight by its evening', () => {
  expect(
    formatRun('moonAlignment', '2027-04-18T20:15Z', '2027-04-22T01:28Z'),
  ).toBe('Apr 18 – Apr 21');
});
