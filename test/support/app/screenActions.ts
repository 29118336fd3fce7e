import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Presses a freshly queried element, because a render can replace the one that `findElement` resolves to. */
export async function pressElement(findElement, queryElement) {
  let element = queryElement();
  while (!element) {
    await findElement();
    element = queryElement();
  }
  await fireEventAsync.press(element);
}

/** Waits for an enabled control, and presses the first match. */
export function pressControl(role, name) {
  const options = { name, disabled: false };
  return pressElement(
    () => screen.findAllByRole(role, options),
    () => screen.queryAllByRole(role, options)[0],
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the throttled write of the query cache holds `text`. */
export function waitForCachedText(phone, text) {
  return waitFor(async () =>
    expect(await phone.services.storage.getItem('queryCache')).toContain(text),
  );
}

/** Gives a virtualized list a viewport, without which it renders only its first rows. */
export async function layOutList(list) {
  await fireEventAsync(list, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  await fireEventAsync(list, 'contentSizeChange', 390, 10_000);
}
