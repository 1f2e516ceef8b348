import { screen } from '@testing-library/react-native';

import { getRatingText, pressStar } from '../support/detailCards';
import { installApp, launchApp, launchDetail } from '../support/launchApp';
import { getButton, getCompactRowNames, getHeading } from '../support/queries';
import {
  clearCache,
  enterText,
  openItem,
  pressElement,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTwice,
} from '../support/userActions';

const getHeart = () => screen.getByRole('checkbox', { name: 'Favorite' });
const addFavorite = () => pressCheckbox('Favorite');
const addRating = () => pressStar(4);

async function addNote(text = 'Great with oysters') {
  await pressButton(/^Add a note/);
  await enterText('Note', text);
  await pressButton('Save note');
}

async function openMyBeers(segment: string) {
  await pressButton('Open My beers');
  await pressRadio(new RegExp(`^${segment}`));
}

describe('favorite, rating and note', () => {
  test('survive a relaunch', async () => {
    const app = await launchDetail();
    await addFavorite();
    await addRating();
    await addNote();

    await app.remountApp();
    await openItem('Harbor Stout');

    expect(getHeart()).toBeChecked();
    expect(getRatingText()).toBe('4 out of 5');
    expect(screen.getByText('Great with oysters')).toBeOnTheScreen();
  });

  test('a second tap on the heart clears it', async () => {
    await launchDetail();

    await pressTwice(getHeart());

    expect(getHeart()).not.toBeChecked();
  });

  test('a failed write rolls the heart back and says so', async () => {
    const app = await launchDetail();
    app.storage.setItem.mockRejectedValue(new Error('Write failed'));

    await addFavorite();

    expect(getHeart()).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test('the detail offers Retry after a failed read of the notes', async () => {
    const app = installApp();
    // The cache's keys are listed first, and then the notes.
    app.storage.getAllKeys
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new Error('Read failed'));
    await app.mountApp();
    await openItem('Harbor Stout');
    expect(screen.getByText('Couldn’t load your notes')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getButton(/^Add a note/)).toBeEnabled();
  });
});

describe('note form', () => {
  test.each(['x', '🍺'])('saves 1,000 times "%s"', async character => {
    await launchDetail();

    await addNote(character.repeat(1000));

    expect(
      getButton(new RegExp(`^${character.repeat(1000)}`)),
    ).toBeOnTheScreen();
  });

  test('keeps 1,001 characters in the field, with a message', async () => {
    await launchDetail();

    await addNote('x'.repeat(1001));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 1,000 characters or fewer',
    );
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(1001));
  });

  test('keeps the text after a failed write', async () => {
    const app = await launchDetail();
    app.storage.setItem.mockRejectedValue(new Error('Write failed'));

    await addNote('Smooth');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Smooth');
  });

  test('asks before it discards a draft', async () => {
    await launchDetail();
    await pressButton(/^Add a note/);
    await enterText('Note', 'Smooth');

    await pressButton('Back');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('My beers', () => {
  test.each([
    ['Favorites', 'No favorites yet'],
    ['Tasted', 'Nothing tasted yet'],
  ])('%s starts with "%s"', async (segment, title) => {
    await launchApp();

    await openMyBeers(segment);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test.each([
    { name: 'heart', add: addFavorite, segment: 'Favorites', other: 'Tasted' },
    { name: 'rating', add: addRating, segment: 'Tasted', other: 'Favorites' },
  ])(
    'a $name lists the beer only under $segment',
    async ({ add, segment, other }) => {
      await launchDetail();
      await add();
      await pressButton('Back');

      await openMyBeers(segment);

      expect(getCompactRowNames()).toEqual(['Harbor Stout']);
      expect(
        screen.getByRole('radio', { name: `${other} 0` }),
      ).toBeOnTheScreen();
    },
  );

  test('text alone does not list the beer under Tasted', async () => {
    await launchDetail();
    await addNote();
    await pressButton('Back');

    await openMyBeers('Tasted');

    expect(getHeading('Nothing tasted yet')).toBeOnTheScreen();
  });

  test('keeps the row and the note offline after Clear cache', async () => {
    const app = await launchDetail();
    await addRating();
    await addNote();
    await pressButton('Back');
    await clearCache();
    await app.setOffline(true);
    await app.remountApp();

    await openMyBeers('Tasted');
    await pressButton(/^Harbor Stout, North Quay · .* · 6.2%/);

    expect(getHeading('Couldn’t load beers')).toBeOnTheScreen();
    expect(screen.getByText('Great with oysters')).toBeOnTheScreen();
  });

  test('drops a beer whose heart was cleared on its detail', async () => {
    await launchDetail();
    await addFavorite();
    await pressButton('Back');
    await openMyBeers('Favorites');

    await openItem('Harbor Stout');
    await pressElement(getHeart());
    await pressButton('Back');

    expect(getHeading('No favorites yet')).toBeOnTheScreen();
  });
});
