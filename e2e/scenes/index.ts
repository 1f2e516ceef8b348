import { catalogScenes } from './catalog';
import { detailScenes } from './detail';
import { exploreScenes } from './explore';
import { formScenes } from './forms';
import { generalScenes } from './general';
import { myBeersScenes } from './myBeers';
import type { Scenes } from './scene';
import { searchSuggestionScenes } from './searchSuggestions';
import { stockScenes } from './stock';
import { transferScenes } from './transfer';

/** Every screen and state, for the accessibility tests and the screenshots. */
export const SCENES: Scenes = {
  ...generalScenes,
  ...catalogScenes,
  ...searchSuggestionScenes,
  ...exploreScenes,
  ...detailScenes,
  ...stockScenes,
  ...formScenes,
  ...myBeersScenes,
  ...transferScenes,
};
