import { screen, waitFor, within } from '@testing-library/react-native';
import {
  pressButton,
  typeText,
  waitForCachedText,
} from '../../support/app/screenActions';
import { createOnboardedPhone } from '../../support/app/TestPhone';
import { setConditions } from '../../support/app/testServer';
import { BRISTOL, SOUTH_PACIFIC, TROMSO } from '../../support/positions';
import {
  getDayCard,
  launchFieldClock,
  listDayTitles,
  openFieldClock,
  pickDate,
} from './fieldClockActions';

const DUNEDIN = { lat: -45.87, lon: 170.5 };
const AVONMOUTH_NOTE = 'Tides at Avonmouth, 10 km NW. Not for navigation.';

describe('timeline', () => {
  it('shows three nights from tonight', async () => {
    await launchFieldClock(BRISTOL);

    expect(listDayTitles()).toEqual([
      'Tonight',
      'Saturday night',
      'Sunday night',
    ]);
  });

  it('adds the current night before noon', async () => {
    await setConditions({ now: '2027-01-09T02:00:00Z' });
    await launchFieldClock(BRISTOL);

    expect(listDayTitles()).toEqual([
      'This morning',
      'Tonight',
      'Sunday night',
      'Monday night',
    ]);
  });

  it('marks 18:00 a quarter of the way along the first timeline', async () => {
    await setConditions({ now: '2027-01-08T18:00:00Z' });
    await launchFieldClock(BRISTOL);

    expect(screen.getByTestId('now-marker')).toHaveStyle({ left: '25%' });
  });

  it("lists the light in the place's time zone, and names the zone", async () => {
    await launchFieldClock(BRISTOL);

    await pressButton('All times, Tonight');

    expect(screen.getByLabelText('Golden hour, 15:21 – 16:45')).toBeVisible();
    expect(
      screen.getByText('Times are local to Bristol (UTC+0).'),
    ).toBeVisible();
  });

  it('lists golden hour, the moon, dark sky and a tide on the collapsed card', async () => {
    await setConditions({ now: '2027-01-08T17:42:00Z' });
    await launchFieldClock(BRISTOL);

    for (const label of [
      /^High tide/,
      /^Golden hour/,
      /^Moon(rise|set)/,
      /^Dark sky/,
    ]) {
      expect(await getDayCard(0).findByLabelText(label)).toBeVisible();
    }
  });

  it('says so when a date has no moonset', async () => {
    await setConditions({ now: '2025-10-30T12:00:00Z' });
    await launchFieldClock({ lat: 47.4, lon: 8.45 });

    await pressButton('All times, Tonight');

    expect(screen.getByText('No moonset')).toBeVisible();
    expect(screen.getByText('Moonrise 14:37')).toBeVisible();
  });

  it.each([
    ["The sun doesn't set", { lat: 74.7, lon: -94.83 }],
    ["The sun doesn't rise", { lat: -78.16, lon: 16.41 }],
  ])('says "%s" near a pole in June', async (expectedText, position) => {
    await setConditions({ now: '2024-06-11T18:00:00Z' });
    await launchFieldClock(position);

    expect(
      getDayCard(0).getByText(expectedText, { exact: false }),
    ).toBeVisible();
  });

  it('follows a place chosen in the header', async () => {
    await launchFieldClock(SOUTH_PACIFIC);

    await pressButton(/Change place/);
    await pressButton('Choose a place');
    await typeText('Town or city', 'nairobi');
    await pressButton(/^Nairobi, /);

    await waitFor(() =>
      expect(
        within(screen.getByTestId('field-clock')).getByText(
          'Times are local to Nairobi (UTC+3).',
        ),
      ).toBeVisible(),
    );
  });
});

describe('tides', () => {
  it("shows tides with the station's name and distance", async () => {
    await launchFieldClock(BRISTOL);

    expect(await getDayCard(0).findByText(AVONMOUTH_NOTE)).toBeVisible();
    expect(
      getDayCard(0).getByRole('img', { name: /High tide · 1\d\.\d m 19:\d\d/ }),
    ).toBeVisible();
  });

  it('says so when no station is near', async () => {
    await launchFieldClock(SOUTH_PACIFIC);

    expect(
      await screen.findByText('No tide station within 50 km.'),
    ).toBeVisible();
  });
});

describe('blocks', () => {
  it('opens the phenomenon of a scored window', async () => {
    await launchFieldClock(TROMSO);

    await pressButton(/^Northern lights · 100/);

    expect(await screen.findByText('Why 100?')).toBeVisible();
  });

  it("opens a later night's window at its own site", async () => {
    await setConditions({
      now: '2027-09-24T21:30:00Z',
      cloudCoverPct: undefined,
    });
    await launchFieldClock(DUNEDIN);

    await pressButton(/^Milky Way core.* km SW/);

    expect((await screen.findAllByText(/^\d+ km SW · /))[0]).toBeVisible();
  });

  it('shows the caveats beside a score', async () => {
    await setConditions({
      kpIndex: 7,
      moonIlluminationPct: 80,
      moonAltitudeDeg: 30,
    });
    await launchFieldClock(TROMSO);

    const block = await getDayCard(0).findByRole('button', {
      name: /^Northern lights/,
    });
    expect(block).toHaveTextContent(/· 60.*Moonlit/);
  });

  it('opens the shower of a meteor peak on a picked date', async () => {
    await launchFieldClock(BRISTOL);
    await pickDate('2027-08-12');

    await pressButton(/^Perseid meteor shower, Peak around/);

    expect(
      await screen.findByRole('heading', { name: 'Perseid meteor shower' }),
    ).toBeVisible();
  });
});

describe('date picker', () => {
  it('shows no scores beyond 72 hours', async () => {
    await launchFieldClock(TROMSO);
    await screen.findAllByText('Northern lights · 100');

    await pickDate('2027-01-12');

    expect(screen.getAllByText(/Scores appear three days ahead/)).toHaveLength(
      3,
    );
    expect(screen.queryByText('Northern lights · 100')).toBeNull();
  });

  it('names the night in which the clocks change', async () => {
    await launchFieldClock(BRISTOL);

    await pickDate('2027-03-27');

    expect(
      getDayCard(0).getByText(/The clocks go forward overnight/),
    ).toBeVisible();
  });

  it('returns to today', async () => {
    await launchFieldClock(BRISTOL);
    await pickDate('2027-08-12');

    await pressButton('Back to today');

    expect(listDayTitles()[0]).toBe('Tonight');
  });
});

describe('offline', () => {
  it("computes the light with an empty cache, and says that it uses the phone's zone", async () => {
    await launchFieldClock(BRISTOL, { isOnline: false });

    expect(screen.getByLabelText('Golden hour, 16:21 – 17:45')).toBeVisible();
    expect(
      screen.getByText(/Times are in UTC\+1, as on your phone/),
    ).toBeVisible();
  });

  it('names the data that is missing', async () => {
    await launchFieldClock(BRISTOL, { isOnline: false });

    expect(
      await screen.findByText(
        /Can't load scores, tides or meteor peaks offline/,
      ),
    ).toBeVisible();
  });

  it('shows cached tides after a relaunch a week later', async () => {
    const phone = await launchFieldClock(BRISTOL);
    await waitForCachedText(phone, 'tideTable');
    await phone.setOnline(false);
    await setConditions({ now: '2027-01-15T16:00:00Z' });

    await phone.relaunchApp();
    await openFieldClock();

    expect(
      await getDayCard(2).findByRole('img', { name: /High tide/ }),
    ).toBeVisible();
  });

  it('gives the time of cached scores', async () => {
    const phone = await launchFieldClock(TROMSO);
    await screen.findAllByText('Northern lights · 100');

    await phone.setOnline(false);

    expect(
      screen.getByText("You're offline. Forecast as of 17:00."),
    ).toBeVisible();
  });

  it('loads failed tides with "Try again"', async () => {
    const phone = await createOnboardedPhone(BRISTOL);
    phone.network.dropsRequest = (requestLine) =>
      requestLine.startsWith('GET /tides');
    await phone.launchApp();
    await openFieldClock();
    await screen.findByText(/Couldn't load tides\./);

    phone.network.dropsRequest = () => false;
    await pressButton('Try again');

    expect(await getDayCard(0).findByText(AVONMOUTH_NOTE)).toBeVisible();
  });
});
