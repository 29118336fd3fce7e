import {
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { layOutList } from './screenActions';

function queryForecastCard(name) {
  return screen
    .queryAllByTestId('forecast-card')
    .find((card) => within(card).queryByText(name));
}

export async function findForecastCard(name) {
  const list = await screen.findByTestId('forecast-list');
  if (!queryForecastCard(name)) {
    await layOutList(list);
    await waitFor(() => expect(queryForecastCard(name)).toBeDefined());
  }
  return queryForecastCard(name);
}

export function getCardScore(card) {
  return Number(
    within(card)
      .getByLabelText(/^Score/)
      .props['aria-label'].split(' ')[1],
  );
}

export async function openForecastCard(name) {
  await fireEventAsync.press(await findForecastCard(name));
}
