import { fireEventAsync, screen } from '@testing-library/react-native';

import { createSampleHistory } from '../../dev/sampleUserData';
import { sendLayout } from '../support/beerGrid';
import { buildNote, buildStockEntry } from '../support/builders';
import { launchApp, launchStock, SAMPLE_RECORDS } from '../support/launchApp';
import {
  buildCustomNote,
  getSegment,
  launchMyBeers,
  NOTES,
} from '../support/myBeers';
import {
  getCompactRowNames,
  getHeading,
  getListItem,
  queryHeading,
} from '../support/queries';
import {
  advanceTime,
  enterText,
  finishTransitions,
  openItem,
  pressButton,
  pressRadio,
} from '../support/userActions';

const SEARCH_LABEL = 'Search your beers';

const ROW_HEIGHT = 80;
const INITIAL_ROW_COUNT = 10;
const MAX_ROW_COUNT = 80;

const buildStoutNotes = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    buildCustomNote(`Stout ${index}`, {
      beer: { style: 'Stout' },
      rating: index + 1,
    }),
  );

const getRows = () => screen.getAllByTestId('compact-beer-row');

/** Sends the native layout events until the list stops mounting rows. */
async function layOutRows() {
  const list = screen.getByTestId('my-beers-list');
  await sendLayout(list, 0, 8 * ROW_HEIGHT);
  let measuredCount = 0;
  while (measuredCount < Math.min(getRows().length, MAX_ROW_COUNT)) {
    for (const row of getRows().slice(measuredCount)) {
      await sendLayout(row, measuredCount * ROW_HEIGHT, ROW_HEIGHT);
      measuredCount += 1;
    }
    await fireEventAsync(
      list,
      'contentSizeChange',
      390,
      measuredCount * ROW_HEIGHT,
    );
    await finishTransitions();
  }
}

describe('My beers', () => {
  test('counts stock and notes in its segments', async () => {
    await launchMyBeers({ stock: [buildStockEntry()] });

    expect(getSegment('All 4')).toBeChecked();
    expect(getSegment('Tasted 2')).toBeOnTheScreen();
    expect(getSegment('Favorites 1')).toBeOnTheScreen();
  });

  test('a row has the beer, its rating, tasted date and note', async () => {
    await launchMyBeers();

    expect(getListItem('Oude Geuze 2021')).toHaveAccessibleName(
      'Oude Geuze 2021, Vallon · Gueuze · 7.0%, Rated 4.25 out of 5, Tasted Jan 4, 2020, Lemon peel and hay.',
    );
  });

  test.each([
    [6, /On tap · 6/],
    [0, /Empty/],
  ])('the row of a quantity of %i shows %s', async (quantity, text) => {
    await launchMyBeers({ stock: [buildStockEntry({ quantity })] });

    expect(getListItem('Harbor Stout')).toHaveTextContent(text);
  });

  test('sorts by the selected order', async () => {
    await launchMyBeers();

    await pressButton('Sort your beers');
    await pressRadio('Best rated');
    await finishTransitions();

    expect(getCompactRowNames()).toEqual([
      'Oude Geuze 2021',
      'Tripel',
      'Low Cloud',
    ]);
  });

  test('shows a renamed beer under its current name', async () => {
    const beer = { id: SAMPLE_RECORDS[0].id, name: 'Old Name' };

    await launchMyBeers({ notes: [buildNote({ beer, rating: 4 })] });

    expect(getCompactRowNames()).toEqual(['Harbor Stout']);
  });

  test('marks a beer that the provider has delisted', async () => {
    const beer = { id: 'delisted', name: 'Last Batch' };
    await launchMyBeers({ notes: [buildNote({ beer, rating: 4 })] });

    await openItem('Last Batch');
    await pressButton('Back');

    expect(getListItem('Last Batch')).toHaveTextContent(/No longer in catalog/);
  });

  test('shows a beer added as tasted, whatever the search was', async () => {
    await launchMyBeers();
    await enterText(SEARCH_LABEL, 'geuze');

    await pressButton('Add a beer you tasted');
    await enterText('Name', 'Pub Bitter');
    await pressButton('Save');

    expect(getSegment('Tasted 3')).toBeChecked();
    expect(getCompactRowNames()[0]).toBe('Pub Bitter');
  });

  test('the empty state opens Catalog, also from My stock', async () => {
    await launchStock({ stock: [] });
    await pressButton('Open My beers');
    await finishTransitions();

    await pressButton('Go to Catalog');

    expect(getHeading('Catalog')).toBeOnTheScreen();
  });

  test('mounts at most 80 rows of 10,000 notes', async () => {
    await launchApp({ notes: createSampleHistory(10_000) });
    // The notes are read in chunks, each after a timer.
    await advanceTime(1000);
    await pressButton('Open My beers');

    await layOutRows();

    expect(getSegment('All 10,000')).toBeOnTheScreen();
    expect(getRows().length).toBeGreaterThan(INITIAL_ROW_COUNT);
    expect(getRows().length).toBeLessThanOrEqual(MAX_ROW_COUNT);
  });
});

describe('search in My beers', () => {
  test('filters the rows and their counts', async () => {
    await launchMyBeers();

    await enterText(SEARCH_LABEL, 'LEMON');

    expect(getCompactRowNames()).toEqual(['Oude Geuze 2021']);
    expect(getSegment('Tasted 1')).toBeOnTheScreen();
  });

  test('offers the matches of other segments', async () => {
    await launchMyBeers();
    await pressRadio(/^Favorites/);
    await enterText(SEARCH_LABEL, 'tripel');

    await pressButton('Show 1 match in All');

    expect(getCompactRowNames()).toEqual(['Tripel']);
  });

  test('Clear search restores the rows after no match', async () => {
    await launchMyBeers();
    await enterText(SEARCH_LABEL, 'zzz');
    expect(getHeading('None of your beers match')).toBeOnTheScreen();

    await pressButton('Clear search');

    expect(getCompactRowNames()).toHaveLength(NOTES.length);
  });
});

describe('Your taste', () => {
  test('heads Tasted from five rated beers', async () => {
    await launchMyBeers({ notes: buildStoutNotes(5) });
    expect(queryHeading('Your taste')).not.toBeOnTheScreen();

    await pressRadio(/^Tasted/);

    expect(
      screen.getByRole('group', { name: 'Stout, 5 beers, average rating 3.0' }),
    ).toBeOnTheScreen();
  });

  test('is hidden during a search', async () => {
    await launchMyBeers({ notes: buildStoutNotes(5) });
    await pressRadio(/^Tasted/);

    await enterText(SEARCH_LABEL, 'stout');

    expect(queryHeading('Your taste')).not.toBeOnTheScreen();
  });
});
