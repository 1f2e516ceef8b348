import { screen } from '@testing-library/react-native';

import { buildNote, buildStockEntry } from '../support/builders';
import {
  adjustRating,
  getRatingControl,
  getRatingText,
  pressStar,
} from '../support/detailCards';
import { installApp, launchDetail } from '../support/launchApp';
import { getButton, getHeading } from '../support/queries';
import {
  advanceTime,
  openItem,
  pickDate,
  pressButton,
  resolveAfter,
} from '../support/userActions';

function launchWithNote(fields) {
  return launchDetail({}, { notes: [buildNote(fields)] });
}

describe('rating', () => {
  test('a tap sets a whole star', async () => {
    await launchWithNote({ rating: 4.25 });

    await pressStar(3);

    expect(getRatingText()).toBe('3 out of 5');
  });

  test('a tap on the chosen star keeps the rating', async () => {
    await launchWithNote({ rating: 4 });

    await pressStar(4);

    expect(getRatingText()).toBe('4 out of 5');
  });

  test.each([
    ['Raise the rating', '4.25 out of 5'],
    ['Lower the rating', '3.75 out of 5'],
    ['Clear rating', 'Not rated yet'],
  ])('%s changes 4 to "%s"', async (label, expectedText) => {
    await launchWithNote({ rating: 4 });

    await pressButton(label);

    expect(getRatingText()).toBe(expectedText);
  });

  test.each([
    ['increment', '4.25 out of 5'],
    ['decrement', '3.75 out of 5'],
  ])('a screen reader’s %s changes 4 to "%s"', async (action, expectedText) => {
    await launchWithNote({ rating: 4 });

    await adjustRating(action);

    expect(getRatingText()).toBe(expectedText);
  });

  test('a screen reader’s actions have labels', async () => {
    await launchWithNote({ rating: 4 });

    expect(getRatingControl().props.accessibilityActions).toEqual([
      { name: 'increment', label: 'Raise the rating' },
      { name: 'decrement', label: 'Lower the rating' },
    ]);
  });

  test.each([
    [5, 'Raise the rating'],
    [0.25, 'Lower the rating'],
  ])('%s disables "%s"', async (rating, label) => {
    await launchWithNote({ rating });

    expect(getButton(label)).toBeDisabled();
  });
});

describe('while the notes load', () => {
  test('a tap on a star does not replace the stored rating', async () => {
    const app = installApp({ notes: [buildNote({ rating: 4 })] });
    const noteKeys = [...app.storage.values.keys()];
    // The cache's keys are listed first, and then the notes.
    app.storage.getAllKeys
      .mockResolvedValueOnce([])
      .mockImplementationOnce(resolveAfter(1000, noteKeys));
    await app.mountApp();
    await openItem('Harbor Stout');
    expect(getRatingControl()).toBeDisabled();

    await pressStar(1);
    await advanceTime(1000);

    expect(getRatingText()).toBe('4 out of 5');
  });
});

describe('tasted date', () => {
  test('can be set', async () => {
    await launchDetail();
    await pressButton(/^Add a note/);
    await pickDate('Tasted on', '2027-01-04');

    await pressButton('Save note');

    expect(screen.getByText('Tasted Jan 4')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await launchWithNote({ tastedDate: '2027-01-04' });
    await pressButton(/^Add a note/);
    await pressButton('Clear date: Tasted on');

    await pressButton('Save note');

    expect(screen.getByText('No tasting date')).toBeOnTheScreen();
  });

  test('is discarded only after a confirmation', async () => {
    await launchDetail();
    await pressButton(/^Add a note/);
    await pickDate('Tasted on', '2027-01-04');

    await pressButton('Back');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('falls back to the date of the last decrement', async () => {
    const stock = [buildStockEntry({ lastConsumedDate: '2027-01-04' })];

    await launchDetail({}, { stock });

    expect(screen.getByText('Last poured Jan 4')).toBeOnTheScreen();
  });
});
