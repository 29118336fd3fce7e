import type { Page } from 'playwright-core';
import { holdRequests } from '../../browser/networkActions';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';

function openClockTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Clock' }).click();
}

async function pickDate(page: Page, date: string): Promise<void> {
  await pressButton(page, /Change date/);
  await page.getByLabel('First night: date').fill(date);
  await pressButton(page, 'Done');
}

export const scenarios: Scenario[] = [
  {
    conditions: { now: '2027-01-08T17:42:00Z', cloudCoverPct: 10 },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await completeOnboarding(page, 'Bristol');
      await openClockTab(page);
      await waitForText(page, /·\s\d\d$/);
      await captureScreen('clock');
      await pressButton(page, 'All times, Tonight');
      await scrollToText(page, 'Saturday morning');
      await captureScreen('clock-all-times');
      await scrollToText(page, 'Moon up');
      await captureScreen('clock-key');
      await pressButton(page, 'About these tides');
      await captureScreen('clock-tide-source');
      await pressButton(page, 'Close');
      await pressButton(page, /Change date/);
      await captureScreen('clock-date');
      await pressButton(page, 'Close');
      await pickDate(page, '2027-08-12');
      await waitForText(page, 'Perseid meteor shower');
      await captureScreen('clock-meteor-peak');
      await page.context().setOffline(true);
      await pickDate(page, '2027-10-30');
      await waitForText(page, /Can't load tides/);
      await captureScreen('clock-offline');
    },
  },
  {
    conditions: { now: '2027-06-20T07:10:00Z', cloudCoverPct: 90 },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      const requests = await holdRequests(page, /\/(tides|top-windows)\?/);
      await openClockTab(page);
      await captureScreen('clock-polar-day-loading');
      await requests.abortRequests();
      await waitForText(page, /Couldn't load scores or tides/);
      await captureScreen('clock-polar-day-error');
    },
  },
];
