import { MAX_NOTE_LENGTH } from '../../src/constants/userData';
import type { AppDriver } from '../support/AppDriver';
import { scrollToCenter } from '../support/gestures';
import { buildCellar } from '../support/storedData';
import { openDetail } from './detail';
import type { Scene, Scenes } from './scene';

const BEER_NAME = 'Oude Kriek';
const CELLAR_SIZE = 80;

const openCustomBeerForm: Scene = async app => {
  await app.launchOnStock(buildCellar(CELLAR_SIZE));
  await app.getButton(app.t('customBeer.addTitle')).click();
  return app.getHeading(app.t('customBeer.addTitle'));
};

async function enterIdentity(app: AppDriver): Promise<void> {
  await app.getField(app.t('customBeer.vintage')).fill('2023');
  await app.getField(app.t('beer.brewery')).fill('Vallon');
  await app.getField(app.t('customBeer.name')).fill(BEER_NAME);
}

const fillCustomBeerForm: Scene = async app => {
  await openCustomBeerForm(app);
  await app.pickDate(app.t('cellar.drinkBy'), '2041-10-31');
  await app.getField(app.t('cellar.location')).fill('Cellar');
  await app.getField(app.t('customBeer.quantity')).fill('24');
  await app.getField(app.t('customBeer.abv')).fill('6,5');
  await app.getField(app.t('beer.style')).fill('Kriek');
  await enterIdentity(app);
  return app.getButton(app.t('customBeer.add'));
};

const fillTastingForm: Scene = async app => {
  await openCustomBeerForm(app);
  await app.getRadio(app.t('customBeer.mode.tasted')).click();
  await enterIdentity(app);
  await app.rateBeer(4);
  await app.getButton(app.t('notes.increaseRating')).click();
  return app.getButton(app.t('customBeer.add'));
};

const addAnotherBeer: Scene = async app => {
  await fillCustomBeerForm(app);
  await app.getButton(app.t('customBeer.addAnother')).click();
  return app.getText(app.t('customBeer.savedCount', { count: 1 }));
};

const openCustomBeer: Scene = async app => {
  await (await fillCustomBeerForm(app)).click();
  await app.getStockRow(BEER_NAME).waitFor();
  // Dismisses the toast.
  await app.relaunchPreview();
  await app.openTab('Stock');
  await app.getStockRow(BEER_NAME).click();
  return app.getButton(app.t('customBeer.editTitle'));
};

const openDeleteDialog: Scene = async app => {
  await app.getButton(app.t('customBeer.delete')).click();
  return app.dialog;
};

const openNoteForm: Scene = async app => {
  await openDetail(app);
  await app.openNoteForm();
  return app.getField(app.t('notes.field'));
};

export const formScenes: Scenes = {
  'custom-beer-form': openCustomBeerForm,
  'custom-beer-form-filled': fillCustomBeerForm,
  'custom-beer-form-stock-fields': async app => {
    await fillCustomBeerForm(app);
    return scrollToCenter(app.getField(app.t('cellar.location')));
  },
  'custom-beer-form-tasted': fillTastingForm,
  'custom-beer-form-date-sheet': async app => {
    await openCustomBeerForm(app);
    await app.getButton(new RegExp(`^${app.t('cellar.drinkBy')}, `)).click();
    return app.dialog;
  },
  'custom-beer-form-add-another': addAnotherBeer,
  'custom-beer-form-duplicate': async app => {
    await (await addAnotherBeer(app)).waitFor();
    await enterIdentity(app);
    await app.getButton(app.t('customBeer.add')).click();
    return app.dialog;
  },
  'custom-beer-form-errors': async app => {
    await openCustomBeerForm(app);
    await app.getField(app.t('customBeer.abv')).fill('120');
    await app.getField(app.t('beer.ibu')).fill('2000');
    await app.getField(app.t('customBeer.vintage')).fill('21');
    await app.getField(app.t('customBeer.quantity')).fill('0');
    await app.getButton(app.t('customBeer.add')).click();
    return app.getText(app.t('customBeer.errors.nameRequired'));
  },
  'custom-beer-form-discard': async app => {
    await fillCustomBeerForm(app);
    await app.goBack();
    return app.dialog;
  },
  'custom-beer-form-edit': async app => {
    await (await openCustomBeer(app)).click();
    return app.getButton(app.t('customBeer.save'));
  },
  'custom-beer-form-vintage': async app => {
    await openCustomBeer(app);
    await app.getButton(app.t('customBeer.addVintage')).click();
    return app.getHeading(app.t('customBeer.addVintage'));
  },
  'custom-beer-detail': openCustomBeer,
  'custom-beer-detail-rated': async app => {
    await openCustomBeer(app);
    await app.rateBeer(4);
    await app.getButton(app.t('notes.increaseRating')).click();
    return scrollToCenter(app.ratingSlider);
  },
  'custom-beer-detail-tasted': async app => {
    await (await fillTastingForm(app)).click();
    await app.getButton(new RegExp(`^${BEER_NAME}`)).click();
    return app.getButton(app.t('stock.add'));
  },
  'custom-beer-delete': async app => {
    await openCustomBeer(app);
    return openDeleteDialog(app);
  },
  'custom-beer-deleted': async app => {
    await openCustomBeer(app);
    await app.getButton(app.t('customBeer.addVintage')).click();
    await enterIdentity(app);
    await app.getButton(app.t('customBeer.add')).click();
    await app.getButton(app.t('customBeer.duplicate.open')).click();
    await openDeleteDialog(app);
    await app.getButton(app.t('customBeer.deleteConfirm')).click();
    await app.getHeading(app.t('customBeer.addVintage')).waitFor();
    await app.goBack();
    await app.getButton(app.t('discard.confirm')).click();
    return app.getHeading(app.t('customBeer.deleted'));
  },
  'cellar-form': async app => {
    await openCustomBeer(app);
    await app.getButton(/^Cellar · /).click();
    return app.getField(app.t('cellar.location'));
  },
  'note-form': openNoteForm,
  'note-form-too-long': async app => {
    const field = await openNoteForm(app);
    await field.fill('Espresso and cocoa. '.repeat(60));
    return app.getText(app.t('notes.tooLong', { limit: MAX_NOTE_LENGTH }));
  },
};
