import { memoize } from '../memoize';
import type { IngredientKind } from './beer';
import { findByKeyword } from './keywords';

/** The first match wins, so a stated kind outranks a variety or a grain. */
const INGREDIENT_GROUPS: { kind: IngredientKind; keywords: string[] }[] = [
  {
    kind: 'yeast',
    keywords: [
      'yeast|yeasts|saccharomyces|brettanomyces|brett|kveik',
      'wyeast|wlp|safale|saflager|safbrew|fermentis|lalbrew|lallemand',
      'white labs',
      'us 05',
      's 04',
      'w 34 70',
    ],
  },
  { kind: 'hops', keywords: ['hop|hops'] },
  { kind: 'other', keywords: ['barrel|barrels|cask|casks|whisky|whiskey'] },
  { kind: 'malt', keywords: ['malt|malts|malted'] },
  {
    // Products of a grain or a fruit: "Corn sugar", "Galaxy apple juice".
    kind: 'other',
    keywords: [
      'sugar|sugars|syrup|starch|hulls|husks|vinegar|milk|coffee',
      'juice|puree|peel|zest|pepper|peppercorns',
      'grains paradise',
    ],
  },
  {
    kind: 'malt',
    keywords: [
      'grain|grains|barley|wheat|oat|oats|rye|corn|maize|rice|spelt',
      'sorghum|millet|buckwheat',
      'pilsner|pilsen|pils|munich|vienna|crystal|melanoidin|acidulated',
      'cara|caramalt|carapils|carafoam|carahell|carared|caraamber|carafa',
      'caramunich|caravienne|caraaroma|carawheat',
      'maris otter',
      'golden promise',
      'black patent',
      'special b|w',
      'pale ale|extra|chocolate',
      'two|six|2|6 row',
    ],
  },
  {
    kind: 'hops',
    keywords: [
      'ahtanum|amarillo|apollo|azacca|cascade|cashmere|centennial|chinook',
      'citra|cluster|columbus|comet|ekuanot|equinox|galena|hbc|liberty|loral',
      'mosaic|nugget|sabro|simcoe|sterling|strata|summit|talus|tomahawk',
      'warrior|willamette|zeus',
      'admiral|bramling|challenger|fuggle|fuggles|golding|goldings|target',
      'aramis|bobek|hallertau|hallertauer|herkules|hersbrucker|lublin|magnum',
      'mittelfruh|perle|polaris|saaz|saphir|sladek|spalt|spalter',
      'strisselspalt|tettnang|tettnanger|triskel',
      'ella|enigma|galaxy|kohatu|motueka|nectaron|riwaka|waimea|wakatu',
      'el dorado',
      'first gold',
      'huell|hull melon',
      'idaho 7',
      'mandarina bavaria',
      'nelson sauvin',
      'northern brewer',
      'pacific gem|jade',
      'sorachi ace',
      'southern cross',
      'vic secret',
    ],
  },
];

export const classifyIngredient = memoize(
  (name: string): IngredientKind =>
    findByKeyword(INGREDIENT_GROUPS, name)?.kind ?? 'other',
);
