import { useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_QUANTITY } from '../../constants/userData';
import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import { memoize } from '../../domain/memoize';
import { getBeerIdentityKey } from '../../domain/userData/beerIdentity';
import type { CustomBeer } from '../../domain/userData/customBeer';
import type { CustomBeerFormOutput } from '../../domain/userData/customBeerForm';
import { getKnownSpelling } from '../../domain/userData/knownValues';
import type { StockFields } from '../../domain/userData/stock';
import type { UserBeer } from '../../domain/userData/userBeer';
import { useCustomBeerActions } from './useCustomBeerActions';
import { useKnownBreweries, useKnownLocations } from './useKnownValues';
import { useStockActions } from './useStockActions';

export type DuplicateChoice = 'addToExisting' | 'saveSeparately' | 'cancel';

export type DuplicatePrompt = {
  existingBeer: UserBeer;
  /** Null for a tasting, and if the total would exceed `MAX_QUANTITY`. */
  addableQuantity: number | null;
  onChoose: (choice: DuplicateChoice) => void;
};

type CustomBeerSaver = {
  /** Resolves to the id of the written beer, or null if none was written. */
  saveBeer: (fields: CustomBeerFormOutput) => Promise<string | null>;
  /** Set while `saveBeer` waits for the user's choice. */
  duplicatePrompt: DuplicatePrompt | null;
};

const getCachedIdentityKey = memoize<BeerSummary, string>(
  getBeerIdentityKey,
  new WeakMap(),
);

/** Writes the form's fields to `editedBeer`, or without it to a new beer. */
export function useSaveCustomBeer(editedBeer?: BeerSummary): CustomBeerSaver {
  const { noteStore, userBeerSelectors } = useStores();
  const { addStockedBeer, addTastedBeer, editBeer } = useCustomBeerActions();
  const { addBeer, addPurchase } = useStockActions();
  const breweries = useKnownBreweries();
  const locations = useKnownLocations();
  const [duplicatePrompt, setPrompt] = useState<DuplicatePrompt | null>(null);

  async function findDuplicate(
    beer: CustomBeer,
  ): Promise<UserBeer | undefined> {
    await noteStore.loadEntries();
    const key = getBeerIdentityKey(beer);
    return userBeerSelectors
      .getUserBeers()
      .find(userBeer => getCachedIdentityKey(userBeer.beer) === key);
  }

  async function requestChoice(
    existingBeer: UserBeer,
    quantity: number | null,
  ): Promise<DuplicateChoice> {
    const total = (existingBeer.entry?.quantity ?? 0) + (quantity ?? 0);
    const addableQuantity = total <= MAX_QUANTITY ? quantity : null;
    Keyboard.dismiss();
    const choice = await new Promise<DuplicateChoice>(onChoose =>
      setPrompt({ existingBeer, addableQuantity, onChoose }),
    );
    setPrompt(null);
    return choice;
  }

  async function saveStockedBeer(
    beer: CustomBeer,
    fields: StockFields,
  ): Promise<string | null> {
    const duplicate = await findDuplicate(beer);
    if (!duplicate) return addStockedBeer(beer, fields);
    const choice = await requestChoice(duplicate, fields.quantity);
    if (choice === 'cancel') return null;
    if (choice === 'saveSeparately') return addStockedBeer(beer, fields);
    const isSaved = await (duplicate.entry
      ? addPurchase(duplicate.beer.id, fields)
      : addBeer(duplicate.beer, fields));
    return isSaved ? duplicate.beer.id : null;
  }

  async function saveBeer(
    fields: CustomBeerFormOutput,
  ): Promise<string | null> {
    const { name, style, abv, ibu, srm, vintage } = fields;
    const breweryName = getKnownSpelling(
      breweries,
      fields.breweryName,
      editedBeer?.breweryName,
    );
    const beer = { name, breweryName, style, abv, ibu, srm, vintage };

    if (fields.mode === 'stock') {
      const { quantity, drinkByDate } = fields;
      const location = getKnownSpelling(locations, fields.location);
      return saveStockedBeer(beer, { quantity, location, drinkByDate });
    }
    if (fields.mode === 'tasted') {
      const { rating, tastedDate } = fields;
      const duplicate = await findDuplicate(beer);
      const choice = duplicate && (await requestChoice(duplicate, null));
      return choice === 'cancel'
        ? null
        : addTastedBeer(beer, { rating, tastedDate });
    }
    const isSaved = editedBeer && (await editBeer(editedBeer.id, beer));
    return isSaved ? editedBeer.id : null;
  }

  return { saveBeer, duplicatePrompt };
}
