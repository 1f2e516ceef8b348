import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerValues } from './useBeerValues';

/** "Vallon · Gueuze · 7.0%" without the unknown parts; empty if none is known. */
export function useBeerCaption(beer: BeerSummary): string {
  const { abv } = useBeerValues(beer);
  return [beer.breweryName, beer.style, abv].filter(Boolean).join(' · ');
}
