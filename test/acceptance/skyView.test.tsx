import { waitFor } from '@testing-library/react-native';
import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import {
  getLabelOffset,
  launchSkyView,
  pointPhone,
  startCamera,
} from '../support/app/skyActions';
import { DEFAULT_NOW } from '../support/app/testServer';
import { WELLINGTON } from '../support/phonePose';

/** 5° in the image of a 26 mm camera that is 760 pt tall. */
const MAX_OFFSET = 49.9;

function getJupiterPosition() {
  const date = new Date(DEFAULT_NOW);
  const observer = new Observer(WELLINGTON.lat, WELLINGTON.lon, 0);
  const { ra, dec } = Equator(Body.Jupiter, date, observer, true, true);
  const { azimuth, altitude } = Horizon(date, observer, ra, dec, 'normal');
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}

it.each([
  ['Android', 'eastNorthUp'],
  ['iOS', 'northWestUp'],
])(
  "check 11: draws a planet's label within 5° of the center on %s, at 23° of declination",
  async (_platform, referenceFrame) => {
    const phone = await launchSkyView();
    await startCamera(26);

    pointPhone(phone, { ...getJupiterPosition(), rollDeg: 30 }, referenceFrame);

    await waitFor(() => {
      const { x, y } = getLabelOffset('jupiter');
      expect(Math.hypot(x, y)).toBeLessThan(MAX_OFFSET);
    });
  },
);
