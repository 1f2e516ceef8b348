import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';

import { getButton, getListItem, getTab, type Name } from './queries';

const DEBOUNCE_MS = 300;
/** Longer than any transition or double-tap guard, shorter than a toast. */
const TRANSITION_MS = 500;

/** Runs the timers due within `durationMs`, and the promises that they settle. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function finishTransitions() {
  await advanceTime(TRANSITION_MS);
}

export async function pressElement(element) {
  await fireEventAsync.press(element);
}

export async function pressButton(name: Name) {
  await pressElement(getButton(name));
}

export async function pressRadio(name: Name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function pressCheckbox(name: Name) {
  await pressElement(screen.getByRole('checkbox', { name }));
}

export async function openTab(name: string) {
  await pressElement(getTab(name));
}

/** Presses the card or row of a beer, a style or a brewery. */
export async function openItem(name: string) {
  await pressElement(getListItem(name));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Enters `text` in the Catalog's field and waits for the debounce. */
export async function searchCatalog(text: string) {
  await enterText('Search beers', text);
  await advanceTime(DEBOUNCE_MS);
}

export async function chooseRowAction(beerName: string, action: string) {
  await pressButton(`More actions for ${beerName}`);
  await pressElement(screen.getByRole('menuitem', { name: action }));
}

/** Fills in and confirms the Refill sheet, which must be open. */
export async function confirmRefill(quantity: number) {
  await enterText('Quantity', String(quantity));
  await pressButton('Confirm');
  await finishTransitions();
}

/** Sets the DateField named `label` to `date`, given as `YYYY-MM-DD`. */
export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}, `));
  await enterText('Calendar', date);
  await pressButton('Set date');
  await finishTransitions();
}

export async function clearCache() {
  await openTab('Settings');
  await pressButton('Clear cache');
  await pressButton('Clear');
}

/** Fires both presses before the asynchronous effects of the first. */
export async function pressTwice(element) {
  fireEvent.press(element);
  await pressElement(element);
}

/** A mock implementation that resolves to `value` after `delayMs`. */
export function resolveAfter(delayMs: number, value?: unknown) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, value));
}
