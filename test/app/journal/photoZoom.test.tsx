import { screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  NO_ZOOM,
  panBy,
  zoomAround,
} from '../../../src/screens/JournalEntry/zoom';
import {
  addEntry,
  createDevice,
  launchJournal,
} from '../../support/app/journalActions';
import { pressButton } from '../../support/app/screenActions';

const LAYOUT = {
  viewport: { width: 400, height: 800 },
  image: { width: 2000, height: 1500 },
};
const CENTER = { x: 200, y: 400 };

it('keeps the point under the fingers in position', () => {
  const zoom = zoomAround(NO_ZOOM, 2, { x: 300, y: 400 }, LAYOUT);

  expect(zoom).toMatchObject({ x: -100, scale: 2 });
});

it.each([
  [0.5, 1],
  [20, 5],
])('limits a pinch by %d to a scale of %d', (scaleFactor, expectedScale) => {
  expect(zoomAround(NO_ZOOM, scaleFactor, CENTER, LAYOUT).scale).toBe(
    expectedScale,
  );
});

it('pans no further than the edges of the photo', () => {
  const zoom = panBy({ x: 0, y: 0, scale: 4 }, { x: 9000, y: -9000 }, LAYOUT);

  expect(zoom).toEqual({ x: 600, y: -200, scale: 4 });
});

it('pauses paging from a pinch until a double tap', async () => {
  const device = await createDevice(null);
  await addEntry(device, {}, 1);
  await launchJournal(device);
  await pressButton('Fogbow');
  await pressButton('View photo 1');
  const waitForPaging = (isEnabled) =>
    waitFor(() =>
      expect(screen.getByTestId('photo-pages')).toHaveProp(
        'scrollEnabled',
        isEnabled,
      ),
    );

  fireGestureHandler(getByGestureTestId('photo-pinch'), [
    { scale: 1 },
    { scale: 2 },
  ]);
  await waitForPaging(false);

  fireGestureHandler(getByGestureTestId('photo-double-tap'), [CENTER]);
  await waitForPaging(true);
});
