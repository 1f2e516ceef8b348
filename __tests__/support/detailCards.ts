import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressElement } from './userActions';

/** The stock card's status and its stepper's value: "On tap, 6". */
export function getStockCardStatus() {
  const [status, , quantity] = within(screen.getByTestId('stock-status'))
    .getAllByText(/./)
    .map(text => text.props.children);
  return `${status}, ${quantity}`;
}

export function getRatingControl() {
  return screen.getByRole('adjustable', { name: 'Your rating' });
}

/** The value that a screen reader speaks: "4.25 out of 5". */
export function getRatingText() {
  return getRatingControl().props['aria-valuetext'];
}

/** A single star is hidden from screen readers, so it has no role or name. */
export async function pressStar(starNumber: number) {
  await pressElement(
    screen.getByTestId(`star-${starNumber}`, { includeHiddenElements: true }),
  );
}

export async function adjustRating(actionName: 'increment' | 'decrement') {
  await fireEventAsync(getRatingControl(), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
