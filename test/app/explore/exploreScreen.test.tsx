import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  typeText,
  waitForCachedText,
} from '../../support/app/screenActions';
import {
  chooseFilters,
  chooseLocation,
  findResult,
  launchExplore,
  openResult,
  searchKenyaInJuly,
} from './exploreActions';

const WILDEBEEST = 'Wildebeest crossing the Mara River';

function listResultIds() {
  return screen.getByTestId('result-list').props.data.map(({ id }) => id);
}

it('shows rare events and the peak season before any search', async () => {
  await launchExplore();

  expect(
    await screen.findByText('Feb 6, 2027 · Chile to Nigeria'),
  ).toBeVisible();
  expect(screen.getByText('In peak season in January')).toBeVisible();
  expect(screen.getAllByTestId('catalog-card')[0]).toHaveTextContent(
    /\d+ km · /,
  );
});

async function reopenKenyaInJulyOffline() {
  const phone = await launchExplore();
  await searchKenyaInJuly();
  await waitForCachedText(phone, '"fromMonth":7');

  await phone.setOnline(false);
  await phone.relaunchApp();
  await pressControl('tab', 'Explore');
  await pressButton('Kenya · July');
}

it('reopens a search offline after a relaunch', async () => {
  await reopenKenyaInJulyOffline();

  expect(
    await screen.findByText("You're offline. Showing saved results."),
  ).toBeVisible();
});

it('opens a saved result offline after a relaunch', async () => {
  await reopenKenyaInJulyOffline();

  await openResult(WILDEBEEST);

  expect(await screen.findByText('What it is')).toBeVisible();
  expect(screen.getByText(/km S · Lookout Hill, .*Kenya$/)).toBeVisible();
});

it('persists a finished search, and none of the text typed before it', async () => {
  const phone = await launchExplore();
  await typeText('Search phenomena', 'jacaranda');
  await findResult('Jacaranda season');

  await typeText('Search phenomena', 'wildebeast');
  await fireEventAsync(screen.getByLabelText('Search phenomena'), 'blur');

  await waitForCachedText(phone, WILDEBEEST);
  expect(await phone.services.storage.getItem('queryCache')).not.toContain(
    'jacaranda',
  );
});

it('filters by a month range across New Year', async () => {
  await launchExplore();
  await typeText('Search phenomena', 'meteors');

  await chooseFilters('November', 'February');

  await waitFor(() => expect(listResultIds()).toContain('geminids'));
  expect(listResultIds()).not.toContain('perseids');
});

it('filters by type and rarity', async () => {
  await launchExplore();

  await chooseFilters('Sky', 'Once a decade or less');

  expect(await findResult('Total solar eclipse')).toBeVisible();
  expect(listResultIds()).not.toContain('cicada-brood-x');
  expect(listResultIds()).not.toContain('perseids');
});

it('lists the sites around a town with their distance from it', async () => {
  await launchExplore();

  await chooseLocation('nairobi', /^Nairobi, Nairobi/);

  expect(await findResult(/^\d km · Nairobi National Park/)).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  await launchExplore();
  await pressButton('Everything in January');
  const list = await screen.findByTestId('result-list');
  const pageSize = listResultIds().length;

  await fireEventAsync(list, 'endReached');

  await waitFor(() => expect(new Set(listResultIds()).size).toBe(2 * pageSize));
});

it('offers to clear the filters when nothing matches', async () => {
  await launchExplore();
  await typeText('Search phenomena', 'qqqxxzz');

  await pressButton('Clear filters');

  expect(await screen.findByText('Rare events ahead')).toBeVisible();
  expect(screen.getByLabelText('Search phenomena')).toHaveDisplayValue('');
});

it('refuses an overlong search beside the field, and keeps the text', async () => {
  await launchExplore();

  await typeText('Search phenomena', 'a'.repeat(101));

  expect(screen.getByText('Use at most 100 characters.')).toBeVisible();
  expect(screen.getByLabelText('Search phenomena')).toHaveDisplayValue(
    'a'.repeat(101),
  );
});

it('retries a failed search', async () => {
  const phone = await launchExplore();
  phone.network.dropsRequest = (requestLine) =>
    requestLine.startsWith('GET /phenomena?');
  await typeText('Search phenomena', 'wildebeest');
  await screen.findByText('Search unavailable');

  phone.network.dropsRequest = () => false;
  await pressButton('Try again');

  expect(await findResult(WILDEBEEST)).toBeVisible();
});

it('offers the list when no result has a site on the map', async () => {
  await launchExplore();
  await typeText('Search phenomena', 'perseids');
  await findResult('Perseid meteor shower');
  await pressButton('Show map');

  await pressButton(/^Show \d+ results$/);

  expect(await findResult('Perseid meteor shower')).toBeVisible();
});

it('zooms in on a pressed cluster', async () => {
  await launchExplore();
  await pressButton('Show map');
  const { lonSpanDeg } = (await screen.findByTestId('map')).props.region;

  await pressButton(/^\d\d+ sites$/);

  expect(screen.getByTestId('map').props.region.lonSpanDeg).toBeLessThan(
    lonSpanDeg,
  );
});

it("opens a pin across the date line, given Android's negative span", async () => {
  await launchExplore();
  await pressButton('Show map');
  await fireEventAsync(await screen.findByTestId('map'), 'regionChange', {
    lat: -17,
    lon: -179.9,
    latSpanDeg: 8,
    lonSpanDeg: 6 - 360,
  });

  await pressButton(/ at Drawaqa Island$/);
  await pressButton(/, Drawaqa Island$/);

  expect(await screen.findByText(/Drawaqa Island, .*Fiji$/)).toBeVisible();
});
