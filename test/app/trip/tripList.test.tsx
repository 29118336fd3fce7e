import { OBSERVER_SITE_ID } from '@earthshine/domain/forecast/forecastApi';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithoutPlace,
  dumpPhoneStorage,
} from '../../support/app/accountActions';
import { addTripItem, JUPITER_TRIP_ITEM } from '../../support/app/placeActions';
import { pressButton, pressControl } from '../../support/app/screenActions';
import { createOnboardedPhone } from '../../support/app/TestPhone';
import { setConditions } from '../../support/app/testServer';
import { LONDON } from '../../support/positions';
import {
  chooseLocation,
  launchExplore,
  searchAndOpen,
} from '../explore/exploreActions';

const LONDON_SKY = { id: OBSERVER_SITE_ID, name: 'London', ...LONDON };
const LISBON_SITE = { id: 'lisbon', name: 'Lisbon', lat: 38.73, lon: -9.15 };
const PRINCETON_SITE = {
  id: 'princeton',
  name: 'Princeton',
  lat: 40.33,
  lon: -74.68,
};

async function openTripList() {
  await pressControl('tab', 'Explore');
  await pressButton('Trip list');
}

/** Returns an item as it is after an addition offline, without an outlook. */
function createItem(id, site) {
  const phenomenon = { ...JUPITER_TRIP_ITEM.phenomenon, id, name: id };
  return { ...JUPITER_TRIP_ITEM, phenomenon, site };
}

async function launchTripList(...items) {
  const phone = await createPhoneWithoutPlace();
  for (const item of items) {
    await addTripItem(phone, item);
  }
  await phone.launchApp();
  await openTripList();
  await waitFor(() =>
    expect(dumpPhoneStorage(phone)).not.toContain('"refreshedAt":0'),
  );
  return phone;
}

async function relaunchOfflineWithoutCache(phone) {
  await phone.setOnline(false);
  await screen.unmountAsync();
  await phone.services.storage.removeItem('queryCache');
  await phone.launchApp();
  await openTripList();
}

it('reopens an entry at the site where it was added', async () => {
  await launchExplore(LONDON);
  await chooseLocation('kenya', 'Kenya, Whole country');
  await searchAndOpen('Jacaranda season');
  await pressButton('Add to trip list');
  await screen.findByText('Added');
  await pressButton('Back');

  await pressButton('Trip list');
  await pressButton(/^Jacaranda season, Central Park, Nairobi/);

  expect(
    await screen.findByText('Season at Central Park, Nairobi'),
  ).toBeVisible();
});

it.each([
  ["its site's own peak", 'jacaranda-bloom', LISBON_SITE, 'May 2027'],
  ['its cycle year', 'cicada-brood-x', PRINCETON_SITE, /^(May|June) 2038$/],
  ['its next local date', 'total-lunar-eclipse', LONDON_SKY, 'December 2028'],
  ['its next date anywhere', 'total-solar-eclipse', LONDON_SKY, 'August 2027'],
])('groups an entry under %s', async (_description, id, site, title) => {
  await launchTripList(createItem(id, site));

  expect(await screen.findByText(title)).toBeVisible();
});

it('moves an entry to its next season while offline', async () => {
  const phone = await launchTripList(
    createItem('jacaranda-bloom', LISBON_SITE),
  );

  await setConditions({ now: '2027-07-08T12:00:00Z' });
  await relaunchOfflineWithoutCache(phone);

  expect(await screen.findByText('May 2028')).toBeVisible();
});

it("opens an entry's dates offline, after the query cache is gone", async () => {
  const phone = await launchTripList(
    createItem('cicada-brood-x', PRINCETON_SITE),
  );
  await relaunchOfflineWithoutCache(phone);

  await pressButton('cicada-brood-x, Princeton');

  expect(await screen.findByText('Next dates')).toBeVisible();
});

it('recognizes a sky entry that is reopened at its viewpoint', async () => {
  const phone = await createOnboardedPhone(LONDON);
  await addTripItem(phone, { ...JUPITER_TRIP_ITEM, site: LONDON_SKY });
  await phone.launchApp();
  await openTripList();

  await pressButton('Jupiter, London');

  await screen.findByText('Next 72 hours');
  expect(screen.getByText('Added')).toBeVisible();
});

it('removes an entry', async () => {
  await launchTripList(JUPITER_TRIP_ITEM);

  await pressButton('Remove Jupiter');

  expect(await screen.findByText('What would you travel for?')).toBeVisible();
});

it('restores a removed entry with Undo', async () => {
  await launchTripList(JUPITER_TRIP_ITEM);
  await pressButton('Remove Jupiter');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Remove Jupiter')).toBeVisible();
});

it('shares the list as text, the earliest month first', async () => {
  const phone = await launchTripList(
    createItem('total-solar-eclipse', LONDON_SKY),
    createItem('jacaranda-bloom', LISBON_SITE),
  );

  await pressButton('Share trip list');

  expect(phone.services.system.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'May 2027\n• jacaranda-bloom (Lisbon): Best May to June\n\nAugust 2027\n',
    ),
  );
});
