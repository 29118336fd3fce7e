import { getHorizontalPosition } from '@earthshine/domain';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  loadJournal,
  openJournal,
  saveSighting,
  startSighting,
} from '../../support/app/journalActions';
import { pressButton } from '../../support/app/screenActions';
import {
  fireGesture,
  launchSkyView,
  pointPhone,
} from '../../support/app/skyActions';
import { launchOnboardedApp } from '../../support/app/TestPhone';
import { testClock } from '../../support/app/testServer';
import { openForecastCard } from '../../support/app/todayActions';
import { WELLINGTON } from '../../support/phonePose';

it('prefills the catalog entry and the place from Phenomenon detail', async () => {
  const phone = await launchOnboardedApp();
  await openForecastCard('Northern lights');

  await pressButton('Log sighting');
  await saveSighting();

  const [{ content }] = (await loadJournal(phone)).journal.entries;
  expect(content).toMatchObject({
    phenomenon: { name: 'Northern lights' },
    placeName: 'Tromsø',
  });
});

it('prefills the object from Sky view', async () => {
  const phone = await launchSkyView();
  pointPhone(
    phone,
    getHorizontalPosition('jupiter', WELLINGTON, testClock.getTime()),
  );
  await screen.findByTestId('sky-label-jupiter');
  await fireGesture('sky-tap', [{ state: State.ACTIVE, x: 195, y: 380 }]);

  await pressButton('Log sighting');

  expect(screen.getByDisplayValue('Jupiter')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Sky' })).toBeChecked();
});

it("suggests Today's catalog entries while offline", async () => {
  const phone = await launchOnboardedApp();
  await phone.setOnline(false);
  await openJournal();

  await startSighting(' NORTHERN  li');
  await pressButton('Northern lights');

  expect(screen.getByText('Sky · from the catalog')).toBeVisible();
});

it('says that the catalog search is limited while offline', async () => {
  const phone = await launchOnboardedApp();
  await phone.setOnline(false);
  await openJournal();

  await startSighting('Severn bore');

  expect(screen.getByText(/^Can't search the whole catalog/)).toBeVisible();
});
