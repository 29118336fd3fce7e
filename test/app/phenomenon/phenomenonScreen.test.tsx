import { screen } from '@testing-library/react-native';
import {
  pressButton,
  waitForCachedText,
} from '../../support/app/screenActions';
import { launchOnboardedApp } from '../../support/app/TestPhone';
import { setConditions, testServer } from '../../support/app/testServer';
import { openForecastCard } from '../../support/app/todayActions';
import { TROMSO } from '../../support/positions';
import {
  launchExplore,
  openResult,
  searchAndOpen,
  searchKenyaInJuly,
} from '../explore/exploreActions';

async function fetchEntry(phenomenonId) {
  return (await fetch(`${testServer.url}/phenomena/${phenomenonId}`)).json();
}

async function openFromToday(name) {
  const phone = await launchOnboardedApp(TROMSO);
  await openForecastCard(name);
  await screen.findByText('Next 72 hours');
  return phone;
}

describe('with a forecast', () => {
  it('shows the description, viewing tip and season', async () => {
    const entry = await fetchEntry('norway-herring-orcas');

    await openFromToday(entry.name);

    expect(screen.getByText(entry.description)).toBeVisible();
    expect(screen.getByText(entry.viewingTip)).toBeVisible();
    expect(screen.getByText(/^Best .*January/)).toBeVisible();
  });

  it('describes each day of the 72 h chart', async () => {
    await openFromToday('Northern lights');

    expect(
      screen.getByLabelText(
        /^Hourly score. Fri: up to \d+.*Sat: .*Sun: .*Mon: /,
      ),
    ).toBeVisible();
  });

  it('gives each factor with its value and effect', async () => {
    await setConditions({ cloudCoverPct: 20 });

    await openFromToday('Northern lights');

    expect(screen.getByText('Why 80?')).toBeVisible();
    expect(screen.getAllByText('100%')).toHaveLength(3);
    expect(screen.getByText('80%')).toBeVisible();
    expect(screen.getByText('−20 points')).toBeVisible();
  });

  it('explains a caveat in a sentence', async () => {
    await setConditions({ cloudCoverPct: 90 });

    await openFromToday('Northern lights');

    expect(screen.getByText(/90%.*\.$/)).toBeVisible();
  });

  it('pins the best site and opens directions to it', async () => {
    const entry = await fetchEntry('norway-herring-orcas');
    const { name, lat, lon } = entry.sites.find((site) =>
      site.name.includes('Skjervøy'),
    );
    const phone = await openFromToday(entry.name);

    await pressButton('Directions');

    expect(screen.getByTestId('map-marker')).toHaveAccessibleName(name);
    expect(phone.services.system.openDirections).toHaveBeenCalledWith({
      lat,
      lon,
    });
  });

  it('opens an unvisited top-ten entry offline after a relaunch', async () => {
    const phone = await launchOnboardedApp(TROMSO);
    await waitForCachedText(phone, '"phenomenonForecast","aurora-borealis"');
    await phone.setOnline(false);
    await phone.relaunchApp();

    await openForecastCard('Northern lights');

    expect(await screen.findByText('Next 72 hours')).toBeVisible();
    expect(screen.getByText('What it is')).toBeVisible();
  });
});

describe('out of season or far away', () => {
  it('shows the best months and typical cloud in place of the chart', async () => {
    await launchExplore();

    await searchAndOpen('Jacaranda season');

    expect(
      await screen.findByLabelText(
        /^Typical cloud cover. January \d+%.*December \d+%$/,
      ),
    ).toBeVisible();
    expect(screen.getByText('In season May to June.')).toBeVisible();
    expect(screen.queryByText('Next 72 hours')).toBeNull();
  });

  it('opens another site with its own season', async () => {
    await launchExplore();
    await searchAndOpen('Jacaranda season');

    await pressButton(/^Central Park, Nairobi/);

    expect(
      await screen.findByText('Season at Central Park, Nairobi'),
    ).toBeVisible();
    expect(screen.getByText(/Possible September to November\./)).toBeVisible();
  });

  it('shows the safety note', async () => {
    const entry = await fetchEntry('severn-bore');
    await launchExplore();

    await searchAndOpen(entry.name);

    expect(await screen.findByText(entry.safetyNote)).toBeVisible();
  });

  it('lists the next spring tides', async () => {
    await launchExplore();

    await searchAndOpen('Severn bore');

    expect(
      await screen.findByText(/^Best Jan 24 at \d\d:\d\d, on a 13.9 m tide$/),
    ).toBeVisible();
  });

  it('says where the next total eclipse is when none reaches the user', async () => {
    await launchExplore();

    await searchAndOpen('Total solar eclipse');

    expect(
      await screen.findByText(
        'None can be seen from Tromsø in the next 20 years.',
      ),
    ).toBeVisible();
    expect(screen.getByText('Aug 2, 2027')).toBeVisible();
    expect(screen.getByText(/Spain.*Egypt/)).toBeVisible();
  });

  it('says where an entry can be seen when the user is outside its latitudes', async () => {
    await launchExplore();

    await searchAndOpen('Southern Cross');

    expect(await screen.findByText("Can't be seen from here")).toBeVisible();
    expect(
      screen.getByText(
        /^It can be seen farther south, between \d+°S and \d+°N\./,
      ),
    ).toBeVisible();
  });

  it('forecasts a sky entry for the searched country, at its distance from the user', async () => {
    await setConditions({ now: '2027-08-12T12:00:00Z' });
    await launchExplore();
    await searchKenyaInJuly('Sky');

    await openResult(/^Perseid/);

    expect(await screen.findByText(/\d\d:\d\d \d,\d{3} km S · /)).toBeVisible();
    expect(screen.queryByText(/Right here/)).toBeNull();
  });

  it('lists the next dates without a position', async () => {
    const phone = await launchExplore();
    phone.services.location.result = { status: 'denied' };
    await phone.returnToForeground();

    await searchAndOpen('Severn bore');

    expect(
      await screen.findByText('Choose a place to get a forecast'),
    ).toBeVisible();
    expect(await screen.findByText('Next dates')).toBeVisible();
  });
});
