import { screen, within } from '@testing-library/react-native';
import escapeRegExp from 'escape-string-regexp';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

export type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

export function getTab(name: string) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export function querySpinner() {
  return screen.queryByRole('progressbar', { name: 'Loading' });
}

/** A card or row, whose label is its name and then its details. */
export function getListItem(name: string) {
  return getButton(new RegExp(`^${escapeRegExp(name)}(, |$)`));
}

/** For example "On tap, quantity 6", from the row's accessible name. */
export function getStockStatus(beerName: string) {
  const label = getListItem(beerName).props.accessibilityLabel;
  return label.split(', ').slice(1, 3).join(', ');
}

/** The detail's labeled values as a screen reader speaks them: "IBU, 45". */
export function getFieldNames() {
  return screen.getAllByRole('group').map(field => field.props['aria-label']);
}

export function getHeadingNames() {
  return screen.getAllByRole('heading').map(({ children }) => children[0]);
}

export function getImageUrls() {
  return screen.UNSAFE_queryAllByType(Image).map(image => image.props.source);
}

function getItemNames(testId: string): string[] {
  return screen
    .queryAllByTestId(testId)
    .map(item => within(item).getAllByRole('button')[0])
    .map(button => button.props.accessibilityLabel.split(', ')[0]);
}

/** Only mounted cards: call `layOutGrid` first for a list of more than six. */
export function getCardNames() {
  return getItemNames('beer-card');
}

export function getStockRowNames() {
  return getItemNames('stock-row');
}

export function getCompactRowNames() {
  return getItemNames('compact-beer-row');
}

export function getCategoryNames() {
  return getItemNames('category-row');
}

export function getNames(records: readonly { name?: unknown }[]) {
  return records.map(record => record.name);
}
