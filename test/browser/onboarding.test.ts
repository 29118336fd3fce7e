import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import {
  completeOnboarding,
  pressButton,
  waitForText,
} from '../../dev/browser/pageActions';
import { startPreviewSession } from '../../dev/browser/previewSession';

const session = await startPreviewSession();
after(session.stop);

it('leads from Onboarding to a detail screen', async () => {
  session.server.conditions.setOverrides({
    now: '2027-01-08T16:00:00Z',
    cloudCoverPct: 14,
    kpIndex: 4,
  });
  const page = await session.openPage();

  await completeOnboarding(page, 'Tromsø');
  await pressButton(page, /Northern lights/);
  await waitForText(page, 'Next 72 hours');

  assert.equal(await page.getByText('Why 86?').isVisible(), true);
});
