import { getHorizontalPosition } from '@earthshine/domain';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { createRuntime } from '../../../src/runtime/runtime';
import { RED_LIGHT_COLORS } from '../../../src/theme/colors';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../support/app/screenActions';
import {
  fireGesture,
  launchSkyView,
  layOutSkyView,
  pointPhone,
} from '../../support/app/skyActions';
import {
  createOnboardedPhone,
  launchOnboardedApp,
} from '../../support/app/TestPhone';
import { testClock, setConditions } from '../../support/app/testServer';
import { openForecastCard } from '../../support/app/todayActions';
import { WELLINGTON } from '../../support/phonePose';
import { BRISTOL } from '../../support/positions';

function pointAtObject(phone, skyObjectId) {
  pointPhone(
    phone,
    getHorizontalPosition(skyObjectId, WELLINGTON, testClock.getTime()),
  );
}

async function selectTarget(name) {
  await pressButton('Search the sky');
  await typeText('What are you looking for?', name);
  await pressButton(new RegExp(`^${name},`));
  await layOutSkyView();
}

async function selectBristol(services) {
  const { places } = createRuntime(services);
  await places.load();
  await places.selectPlace({
    ...BRISTOL,
    name: 'Bristol',
    timeZoneRules: null,
  });
}

it('leads to a search result with an arrow, then circles it', async () => {
  const phone = await launchSkyView();

  await selectTarget('Jupiter');
  expect(screen.getByTestId('sky-shape-guide-arrow')).toBeOnTheScreen();

  pointAtObject(phone, 'jupiter');
  expect(await screen.findByTestId('sky-shape-guide-ring')).toBeOnTheScreen();
});

it('suggests what is above the horizon before anything is typed', async () => {
  await launchSkyView();

  await pressButton('Search the sky');

  expect(
    screen.getByRole('button', { name: /^Jupiter, .* up$/ }),
  ).toBeVisible();
  expect(screen.queryByText('Below horizon')).toBeNull();
});

it('says when a target below the horizon rises', async () => {
  await launchSkyView();

  await selectTarget('Saturn');

  expect(
    screen.getByText(/^Saturn rises .*at \d\d:\d\d in the east\.$/),
  ).toBeVisible();
});

it('replaces the rising list with the guidance until "Done"', async () => {
  await launchSkyView();

  await selectTarget('Jupiter');
  expect(screen.queryByText('Rising within the hour')).toBeNull();

  await pressButton('Done');
  expect(screen.getByText('Rising within the hour')).toBeVisible();
});

it('limits the size of text that covers the sky', async () => {
  await launchSkyView();

  expect(screen.getByText('Rising within the hour')).toHaveProp(
    'maxFontSizeMultiplier',
    1.3,
  );
});

it('says that a target never rises', async () => {
  await launchSkyView();

  await selectTarget('Perseid radiant');

  expect(screen.getByText('Perseid radiant never rises here.')).toBeVisible();
});

it('lists and labels an object that rises within the hour', async () => {
  const phone = await launchSkyView();

  pointAtObject(phone, 'sun');

  expect(await screen.findByTestId('sky-label-rising-sun')).toBeOnTheScreen();
  expect(screen.getByText(/^Sun · \d\d:\d\d$/)).toBeVisible();
});

it("shows a tapped object's rise and set times", async () => {
  const phone = await launchSkyView();
  pointAtObject(phone, 'jupiter');
  await screen.findByTestId('sky-label-jupiter');

  await fireGesture('sky-tap', [{ state: State.ACTIVE, x: 195, y: 380 }]);

  expect(
    await screen.findByRole('heading', { name: 'Jupiter' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Rises|Sets) .*at \d\d:\d\d/)).toHaveLength(2);
});

it('opens on the object of a phenomenon', async () => {
  await setConditions({ now: '2027-07-01T08:00:00Z' });
  await launchOnboardedApp(WELLINGTON);
  await openForecastCard('Milky Way core');

  await pressButton('Open in Sky view');

  expect(
    await screen.findByText(/^Milky Way core is in the east/),
  ).toBeVisible();
});

it('switches to red light with one tap', async () => {
  await launchSkyView();

  await pressButton('Red light');

  expect(screen.getByText('Sky view')).toHaveStyle({
    color: RED_LIGHT_COLORS.text,
  });
});

it("shows the phone's own sky while another place is current", async () => {
  await launchSkyView(selectBristol);

  await selectTarget('Polaris');

  expect(screen.getByText('Polaris never rises here.')).toBeVisible();
});

it('shows the sky of the current place when location is denied', async () => {
  await launchSkyView((services) => {
    services.location.result = { status: 'denied' };
    return selectBristol(services);
  });

  expect(await screen.findByText('Sky over Bristol')).toBeVisible();
});

it('asks for a place without a position', async () => {
  const phone = await createOnboardedPhone();
  phone.services.location.result = { status: 'denied' };
  await phone.launchApp();

  await pressControl('tab', 'Sky');

  expect(await screen.findByText('Where are you looking from?')).toBeVisible();
});
