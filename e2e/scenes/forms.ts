import { MAX_NOTE_LENGTH } from '../../src/constants/userData';
import { openDetail } from './detail';
import type { Scene, Scenes } from './scene';

const BEER_NAME = 'Garden Shed Ale';

const openCustomBeerForm: Scene = async app => {
  await app.launchOnStock();
  await app.getButton(app.t('customBeer.addTitle')).click();
  return app.getHeading(app.t('customBeer.addTitle'));
};

const fillCustomBeerForm: Scene = async app => {
  await openCustomBeerForm(app);
  await app.getByRole('checkbox', 'SRM 12').click();
  await app.getField(app.t('customBeer.abv')).fill('5,4');
  await app.getField(app.t('customBeer.quantity')).fill('24');
  await app.getField(app.t('beer.style')).fill('Ale');
  await app.getField(app.t('beer.brewery')).fill('Home brew');
  await app.getField(app.t('customBeer.name')).fill(BEER_NAME);
  return app.getButton(app.t('customBeer.add'));
};

const openCustomBeer: Scene = async app => {
  await (await fillCustomBeerForm(app)).click();
  await app.getStockRow(BEER_NAME).waitFor();
  // Dismisses the toast.
  await app.relaunch();
  await app.openTab('Stock');
  await app.getStockRow(BEER_NAME).click();
  return app.getButton(app.t('customBeer.editTitle'));
};

const openNoteForm: Scene = async app => {
  await openDetail(app);
  await app.getButton(app.t('notes.add')).click();
  return app.getField(app.t('notes.field'));
};

export const formScenes: Scenes = {
  'custom-beer-form': openCustomBeerForm,
  'custom-beer-form-filled': fillCustomBeerForm,
  'custom-beer-form-errors': async app => {
    await openCustomBeerForm(app);
    await app.getField(app.t('customBeer.abv')).fill('120');
    await app.getField(app.t('beer.ibu')).fill('2000');
    await app.getField(app.t('customBeer.quantity')).fill('0');
    await app.getButton(app.t('customBeer.add')).click();
    return app.getText(app.t('customBeer.errors.nameRequired'));
  },
  'custom-beer-form-discard': async app => {
    await fillCustomBeerForm(app);
    await app.goBack();
    return app.dialog;
  },
  'custom-beer-detail': openCustomBeer,
  'custom-beer-form-edit': async app => {
    await (await openCustomBeer(app)).click();
    return app.getButton(app.t('customBeer.save'));
  },
  'note-form': openNoteForm,
  'note-form-too-long': async app => {
    const field = await openNoteForm(app);
    await field.fill('Espresso and cocoa. '.repeat(60));
    return app.getText(app.t('notes.tooLong', { limit: MAX_NOTE_LENGTH }));
  },
};
