import { screen, waitFor, within } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pressElement,
  typeText,
} from '../../support/app/screenActions';
import { launchOnboardedApp } from '../../support/app/TestPhone';
import { TROMSO } from '../../support/positions';

export async function launchExplore(position = TROMSO) {
  const phone = await launchOnboardedApp(position);
  await pressControl('tab', 'Explore');
  return phone;
}

/** Queries the list on each attempt, because a new search replaces it. */
export function findResult(name) {
  return waitFor(() =>
    within(screen.getByTestId('result-list')).getByText(name),
  );
}

export function openResult(name) {
  return pressElement(
    () => findResult(name),
    () => {
      const list = screen.queryByTestId('result-list');
      return list && within(list).queryByText(name);
    },
  );
}

export async function searchAndOpen(name) {
  await typeText('Search phenomena', name);
  await openResult(name);
}

export async function chooseLocation(searchText, rowLabel) {
  await pressButton('Where');
  await typeText('Country, region or town', searchText);
  await pressButton(rowLabel);
}

/** Presses each of `labels` in the filter sheet. */
export async function chooseFilters(...labels) {
  await pressButton('When');
  for (const label of labels) {
    await pressControl('checkbox', label);
  }
  await pressButton('Show results');
}

export async function searchKenyaInJuly(...otherLabels) {
  await chooseLocation('kenya', 'Kenya, Whole country');
  await chooseFilters('July', ...otherLabels);
}
