import type { styleGuide as englishStyleGuide } from '../en/styleGuide';

export const styleGuide: typeof englishStyleGuide = {
  blackIpa: {
    name: 'Black IPA',
    summary: 'Noire, houblonnée, sèche',
    description:
      'Des houblons résineux sur un malt noir à la torréfaction discrète.',
    foods: {
      first: 'Entrecôte grillée',
      second: 'Fromage bleu',
      third: 'Chili con carne',
    },
  },
  sour: {
    name: 'Bière acide',
    summary: 'Acidulée, fruitée, vive',
    description:
      'L’acidité remplace l’amertume, souvent avec des fruits ou une touche sauvage.',
    foods: {
      first: 'Fromage de chèvre',
      second: 'Ceviche',
      third: 'Tarte aux fruits',
    },
  },
  ipa: {
    name: 'IPA',
    summary: 'Houblonnée, amère, aromatique',
    description:
      'Le houblon domine : agrumes, résine ou fruits exotiques sur un malt léger.',
    foods: { first: 'Curry', second: 'Burgers', third: 'Cheddar affiné' },
  },
  stout: {
    name: 'Stout',
    summary: 'Torréfiée, noire, ample',
    description: 'Le grain torréfié lui donne des notes de café et de cacao.',
    foods: {
      first: 'Fruits de mer',
      second: 'Rôti de bœuf',
      third: 'Chocolat',
    },
  },
  porter: {
    name: 'Porter',
    summary: 'Sombre, chocolatée, ronde',
    description:
      'Du chocolat et du caramel, avec une torréfaction plus douce que celle d’un stout.',
    foods: { first: 'Grillades', second: 'Saucisses', third: 'Brownie' },
  },
  barleyWine: {
    name: 'Barley Wine',
    summary: 'Riche, chaleureuse, complexe',
    description:
      'Une bière forte à siroter, aux notes de caramel et de fruits confits.',
    foods: { first: 'Roquefort', second: 'Noix', third: 'Tarte Tatin' },
  },
  smokedBeer: {
    name: 'Bière fumée',
    summary: 'Fumée, maltée, typée',
    description:
      'Le malt séché au feu de bois évoque la braise et le lard fumé.',
    foods: {
      first: 'Jambon fumé',
      second: 'Travers de porc',
      third: 'Vieux gouda',
    },
  },
  darkWheat: {
    name: 'Dunkelweizen',
    summary: 'Maltée, fruitée, ample',
    description:
      'Une bière de blé foncée, entre banane mûre, girofle et croûte de pain.',
    foods: { first: 'Rôti de porc', second: 'Gouda', third: 'Pain d’épices' },
  },
  bock: {
    name: 'Bock',
    summary: 'Maltée, ronde, généreuse',
    description:
      'Une lager forte, de l’or profond au brun, qui fait la part belle au malt.',
    foods: { first: 'Jarret de porc', second: 'Gibier', third: 'Gruyère' },
  },
  saison: {
    name: 'Saison',
    summary: 'Sèche, poivrée, pétillante',
    description:
      'Une bière de ferme aux bulles fines, épicée par sa levure et très sèche.',
    foods: { first: 'Moules', second: 'Poulet rôti', third: 'Brie' },
  },
  ryeBeer: {
    name: 'Bière de seigle',
    summary: 'Épicée, céréalière, ample',
    description:
      'Le seigle apporte une texture soyeuse et un goût poivré de pain noir.',
    foods: {
      first: 'Pastrami',
      second: 'Truite fumée',
      third: 'Tomme de Savoie',
    },
  },
  wheatBeer: {
    name: 'Blanche',
    summary: 'Douce, trouble, désaltérante',
    description:
      'Légère et mousseuse grâce au blé, elle évoque la banane, les agrumes ou les épices.',
    foods: {
      first: 'Salades',
      second: 'Boudin blanc',
      third: 'Poisson grillé',
    },
  },
  belgianDarkAle: {
    name: 'Brune belge',
    summary: 'Sombre, fruitée, chaleureuse',
    description:
      'Une bière d’abbaye aux notes de raisin sec, de pruneau et de sucre candi.',
    foods: {
      first: 'Carbonade flamande',
      second: 'Canard',
      third: 'Fromage d’abbaye',
    },
  },
  belgianAle: {
    name: 'Bière belge',
    summary: 'Fruitée, épicée, forte',
    description:
      'Sa levure expressive apporte fruits et épices, et fait oublier sa puissance.',
    foods: { first: 'Moules-frites', second: 'Jambon cru', third: 'Maroilles' },
  },
  altbier: {
    name: 'Altbier',
    summary: 'Cuivrée, nette, amère',
    description:
      'Affinée à froid, la bière de Düsseldorf marie malt toasté et amertume franche.',
    foods: {
      first: 'Saucisse grillée',
      second: 'Rôti de porc',
      third: 'Vieux gouda',
    },
  },
  darkLager: {
    name: 'Lager brune',
    summary: 'Sombre, toastée, nette',
    description:
      'Croûte de pain et cacao, pour une bière plus légère qu’elle n’en a l’air.',
    foods: { first: 'Saucisses', second: 'Champignons', third: 'Goulasch' },
  },
  amberLager: {
    name: 'Lager ambrée',
    summary: 'Toastée, maltée, nette',
    description:
      'Une lager au malt doux, au goût de pain grillé et à la finale sèche.',
    foods: { first: 'Bretzels', second: 'Poulet rôti', third: 'Choucroute' },
  },
  pilsner: {
    name: 'Pils',
    summary: 'Vive, florale, amère',
    description:
      'Une lager dorée et limpide, aux houblons herbacés et à la finale sèche.',
    foods: { first: 'Friture', second: 'Sushis', third: 'Flammekueche' },
  },
  brownAle: {
    name: 'Brune',
    summary: 'Douce, ronde, gourmande',
    description:
      'Noisette, caramel et un soupçon de cacao, avec un houblon discret.',
    foods: {
      first: 'Rôti de porc',
      second: 'Champignons',
      third: 'Tarte aux noix',
    },
  },
  amberAle: {
    name: 'Ambrée',
    summary: 'Toastée, caramélisée, équilibrée',
    description: 'Malt caramel et houblon s’y répondent à parts égales.',
    foods: { first: 'Burgers', second: 'Pizza', third: 'Poulet grillé' },
  },
  paleAle: {
    name: 'Pale Ale',
    summary: 'Houblonnée, biscuitée, équilibrée',
    description:
      'Dorée ou cuivrée, elle met le houblon en avant avec plus de douceur qu’une IPA.',
    foods: { first: 'Fish and chips', second: 'Tacos', third: 'Cantal' },
  },
  lager: {
    name: 'Lager',
    summary: 'Nette, fraîche, légère',
    description:
      'La fermentation basse lui donne un goût net de céréale, peu houblonné.',
    foods: { first: 'Pizza', second: 'Poisson grillé', third: 'Frites' },
  },
  blondeAle: {
    name: 'Blonde',
    summary: 'Dorée, légère, douce',
    description:
      'Un malt tout en douceur, une pointe de fruit et peu d’amertume.',
    foods: { first: 'Quiche', second: 'Crevettes', third: 'Fromage frais' },
  },
  ale: {
    name: 'Ale',
    summary: 'Fruitée, ronde, expressive',
    description:
      'Une grande famille, de la blonde à la brune, que la fermentation haute rend fruitée.',
    foods: {
      first: 'Viandes rôties',
      second: 'Tourtes',
      third: 'Plateau de fromages',
    },
  },
};
