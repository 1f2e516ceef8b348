import type { GlassShape } from './glassShape';

/**
 * Ordered most specific first: the first family with a matching keyword wins.
 * `findByKeyword` describes the keyword syntax.
 */
export const STYLE_FAMILIES = [
  {
    id: 'blackIpa',
    keywords: ['black|dark|noire|negra ipa|dipa|india', 'cascadian'],
    glassShape: 'tulip',
    srm: 32,
  },
  {
    id: 'sour',
    keywords: [
      'sour|acide|acida|gose|berliner|flanders',
      'lambic|gueuze|geuze|kriek|framboise|faro',
      'oud bruin',
      'wild ale',
    ],
    glassShape: 'tulip',
    srm: 6,
  },
  {
    id: 'ipa',
    keywords: ['ipa|neipa|dipa|iipa', 'india|indian pale'],
    glassShape: 'tulip',
    srm: 7,
  },
  {
    id: 'stout',
    keywords: ['stout'],
    glassShape: 'pint',
    srm: 38,
  },
  {
    id: 'porter',
    keywords: ['porter'],
    glassShape: 'pint',
    srm: 30,
  },
  {
    id: 'barleyWine',
    keywords: [
      'barley|wheat|rye wine',
      'barleywine|wheatwine|ryewine',
      'vin orge',
      'vino cebada',
    ],
    glassShape: 'snifter',
    srm: 18,
  },
  {
    id: 'smokedBeer',
    keywords: ['rauchbier|rauch|smoked|fumee|ahumada|grodziskie'],
    glassShape: 'mug',
    srm: 17,
  },
  {
    id: 'darkWheat',
    keywords: [
      'dunkelweizen|weizenbock|weizendoppelbock',
      'dark|dunkel|dunkles wheat|weizen|hefeweizen|weiss|weisse|weissbier',
      'trigo oscura|negra',
    ],
    glassShape: 'weizen',
    srm: 17,
  },
  {
    id: 'bock',
    keywords: ['bock|doppelbock|maibock|eisbock'],
    glassShape: 'mug',
    srm: 18,
  },
  {
    id: 'saison',
    keywords: ['saison|farmhouse|grisette', 'biere garde'],
    glassShape: 'tulip',
    srm: 5,
  },
  {
    id: 'ryeBeer',
    keywords: ['roggenbier|roggen|rye|seigle|centeno'],
    glassShape: 'weizen',
    srm: 15,
  },
  {
    id: 'wheatBeer',
    keywords: [
      'wheat|weiss|weisse|weissbier|wit|witbier',
      'weizen|hefeweizen|kristallweizen|kristalweizen|hopfenweisse',
      'white|blanche|ble|trigo|blanca',
    ],
    glassShape: 'weizen',
    srm: 4,
  },
  {
    id: 'belgianDarkAle',
    keywords: [
      'dubbel|quadrupel|quadruple|quad',
      'belgian dark',
      'belge brune',
      'belga oscura',
    ],
    glassShape: 'goblet',
    srm: 19,
  },
  {
    id: 'belgianAle',
    keywords: [
      'belgian|belge|belga|tripel|triple',
      'abbey|abbaye|abadia|trappist|trappiste',
    ],
    glassShape: 'goblet',
    srm: 6,
  },
  {
    id: 'altbier',
    keywords: ['altbier|alt|sticke'],
    glassShape: 'pint',
    srm: 14,
  },
  {
    id: 'darkLager',
    keywords: [
      'schwarzbier|dunkel|dunkles|tmave',
      'lager dark|black|brown|brune|noire|negra|oscura',
    ],
    glassShape: 'mug',
    srm: 24,
  },
  {
    id: 'amberLager',
    keywords: [
      'marzen|maerzen|oktoberfest|vienna|rotbier',
      'lager amber|red|ambree|rousse|ambar|roja|tostada',
      'california common',
      'steam beer',
    ],
    glassShape: 'mug',
    srm: 11,
  },
  {
    id: 'pilsner',
    keywords: ['pilsner|pilsener|pilsen|pils'],
    glassShape: 'pilsner',
    srm: 3,
  },
  {
    id: 'brownAle',
    keywords: ['brown|mild|brune|bruin|marron|morena', 'dark ale'],
    glassShape: 'pint',
    srm: 21,
  },
  {
    id: 'amberAle',
    keywords: ['amber|red|ambree|rousse|ambar|roja|tostada'],
    glassShape: 'pint',
    srm: 14,
  },
  {
    id: 'paleAle',
    keywords: ['pale ale', 'apa|xpa|bitter|esb'],
    glassShape: 'pint',
    srm: 8,
  },
  {
    id: 'lager',
    keywords: ['lager|helles|kellerbier|zwickel|zwickelbier|festbier'],
    glassShape: 'mug',
    srm: 4,
  },
  {
    id: 'blondeAle',
    keywords: ['blonde|blond|golden|rubia|kolsch|koelsch', 'cream ale'],
    glassShape: 'pilsner',
    srm: 4,
  },
  {
    id: 'ale',
    keywords: ['ale'],
    glassShape: 'pint',
    srm: 10,
  },
] as const satisfies readonly {
  id: string;
  keywords: readonly string[];
  glassShape: GlassShape;
  srm: number;
}[];

export type StyleFamily = (typeof STYLE_FAMILIES)[number];
