import { catalogScenes } from './catalog';
import { detailScenes } from './detail';
import { exploreScenes } from './explore';
import { formScenes } from './forms';
import { generalScenes } from './general';
import { myBeersScenes } from './myBeers';
import type { Scenes } from './scene';
import { searchSuggestionScenes } from './searchSuggestions';
import { stockScenes } from './stock';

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
};
