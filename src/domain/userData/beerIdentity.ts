import type { BeerSummary } from '../catalog/beer';
import { normalizeText } from '../text';

type BeerIdentity = Pick<BeerSummary, 'name' | 'breweryName' | 'vintage'>;

/** Equal for two beers with the same name, brewery and vintage. */
export function getBeerIdentityKey({
  name,
  breweryName,
  vintage,
}: BeerIdentity): string {
  return `${normalizeText(name)}\n${normalizeText(breweryName ?? '')}\n${vintage}`;
}
