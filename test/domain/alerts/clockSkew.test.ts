import assert from 'node:assert/strict';
import { it } from 'node:test';
import { convertToPhoneClock } from '@earthshine/domain/alerts/clockSkew';

function toTime(clockTime) {
  return `2027-01-08T${clockTime}:00.000Z`;
}

const RESPONSE = {
  serverTime: toTime('09:00'),
  items: [{ fireAt: toTime('15:00'), expiresAt: toTime('15:05') }],
};

for (const [name, start, end, fireAt, expiresAt] of [
  [
    'adds the skew of a clock that is ahead',
    '09:10',
    '09:11',
    '15:10',
    '15:15',
  ],
  [
    'subtracts the skew of a clock that is behind',
    '06:59',
    '07:00',
    '13:00',
    '13:05',
  ],
  [
    'keeps the times when the response is late',
    '08:59',
    '11:00',
    '15:00',
    '15:05',
  ],
]) {
  it(name, () => {
    const offers = convertToPhoneClock(RESPONSE, {
      start: Date.parse(toTime(start)),
      end: Date.parse(toTime(end)),
    });

    assert.deepEqual(offers, [
      { fireAt: toTime(fireAt), expiresAt: toTime(expiresAt) },
    ]);
  });
}
