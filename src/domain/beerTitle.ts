import type { BeerSummary } from './catalog/beer';

export type TitledBeer = Pick<BeerSummary, 'name' | 'vintage'>;

/** Null if there is no vintage, or if the name already contains it. */
export function getVintageSuffix({ name, vintage }: TitledBeer): string | null {
  if (vintage === null) return null;
  return name.split(/\D+/).includes(String(vintage)) ? null : ` ${vintage}`;
}

/** "Oude Geuze 2021" as plain text, for labels, toasts and titles. */
export function getBeerTitle(beer: TitledBeer): string {
  return beer.name + (getVintageSuffix(beer) ?? '');
}
