import type { styleGuide as englishStyleGuide } from '../en/styleGuide';

export const styleGuide: typeof englishStyleGuide = {
  blackIpa: {
    name: 'Black IPA',
    summary: 'Oscura, lupulada, seca',
    description:
      'Lúpulos resinosos y cítricos sobre malta oscura de tueste suave.',
    foods: {
      first: 'Chuletón',
      second: 'Queso azul',
      third: 'Chili con carne',
    },
  },
  sour: {
    name: 'Cerveza ácida',
    summary: 'Ácida, afrutada, viva',
    description:
      'La acidez sustituye al amargor, a menudo con fruta o un punto salvaje.',
    foods: {
      first: 'Queso de cabra',
      second: 'Ceviche',
      third: 'Tarta de frutas',
    },
  },
  ipa: {
    name: 'IPA',
    summary: 'Lupulada, amarga, aromática',
    description:
      'Manda el lúpulo: cítricos, pino o fruta tropical sobre una malta ligera.',
    foods: { first: 'Curri', second: 'Hamburguesas', third: 'Queso curado' },
  },
  stout: {
    name: 'Stout',
    summary: 'Torrefacta, negra, intensa',
    description: 'El grano tostado le da notas de café y cacao.',
    foods: { first: 'Marisco', second: 'Ternera asada', third: 'Chocolate' },
  },
  porter: {
    name: 'Porter',
    summary: 'Oscura, chocolateada, suave',
    description:
      'Chocolate y tofe, con un tueste más suave que el de una stout.',
    foods: { first: 'Barbacoa', second: 'Salchichas', third: 'Brownie' },
  },
  barleyWine: {
    name: 'Barley Wine',
    summary: 'Intensa, cálida, compleja',
    description:
      'Una cerveza fuerte para beber a sorbos, con notas de tofe y fruta pasa.',
    foods: { first: 'Cabrales', second: 'Nueces', third: 'Turrón' },
  },
  smokedBeer: {
    name: 'Cerveza ahumada',
    summary: 'Ahumada, maltosa, sabrosa',
    description: 'La malta secada con leña recuerda a las brasas y al beicon.',
    foods: { first: 'Cecina', second: 'Costillas', third: 'Idiazábal' },
  },
  darkWheat: {
    name: 'Dunkelweizen',
    summary: 'Maltosa, afrutada, cremosa',
    description:
      'Cerveza de trigo oscura, con plátano maduro, clavo y corteza de pan.',
    foods: {
      first: 'Cerdo asado',
      second: 'Queso gouda',
      third: 'Bizcocho de plátano',
    },
  },
  bock: {
    name: 'Bock',
    summary: 'Maltosa, redonda, potente',
    description:
      'Una lager fuerte, entre dorada y marrón, en la que manda la malta.',
    foods: { first: 'Codillo', second: 'Venado', third: 'Queso gruyer' },
  },
  saison: {
    name: 'Saison',
    summary: 'Seca, especiada, chispeante',
    description:
      'Una cerveza de granja de burbuja fina, levadura especiada y final muy seco.',
    foods: { first: 'Mejillones', second: 'Pollo asado', third: 'Queso brie' },
  },
  ryeBeer: {
    name: 'Cerveza de centeno',
    summary: 'Especiada, rústica, densa',
    description:
      'El centeno aporta un cuerpo sedoso y un sabor especiado a pan negro.',
    foods: {
      first: 'Pastrami',
      second: 'Trucha ahumada',
      third: 'Queso semicurado',
    },
  },
  wheatBeer: {
    name: 'Cerveza de trigo',
    summary: 'Suave, turbia, refrescante',
    description:
      'Ligera y espumosa gracias al trigo, recuerda al plátano, los cítricos o las especias.',
    foods: {
      first: 'Ensaladas',
      second: 'Salchichas blancas',
      third: 'Pescado blanco',
    },
  },
  belgianDarkAle: {
    name: 'Dubbel',
    summary: 'Oscura, afrutada, cálida',
    description:
      'Una cerveza de abadía con notas de pasas, ciruela y azúcar moreno.',
    foods: { first: 'Estofado', second: 'Pato', third: 'Queso de abadía' },
  },
  belgianAle: {
    name: 'Ale belga',
    summary: 'Afrutada, especiada, fuerte',
    description:
      'Su expresiva levadura aporta fruta y especias, y disimula bien el alcohol.',
    foods: {
      first: 'Mejillones',
      second: 'Jamón serrano',
      third: 'Quesos cremosos',
    },
  },
  altbier: {
    name: 'Altbier',
    summary: 'Cobriza, limpia, amarga',
    description:
      'Madurada en frío, la cerveza de Düsseldorf une malta tostada y amargor firme.',
    foods: { first: 'Bratwurst', second: 'Cerdo asado', third: 'Gouda curado' },
  },
  darkLager: {
    name: 'Lager negra',
    summary: 'Oscura, tostada, limpia',
    description: 'Corteza de pan y cacao suave, más ligera de lo que aparenta.',
    foods: { first: 'Salchichas', second: 'Setas', third: 'Gulash' },
  },
  amberLager: {
    name: 'Lager tostada',
    summary: 'Tostada, maltosa, limpia',
    description:
      'Una lager ámbar de malta suave, con sabor a pan y final seco.',
    foods: { first: 'Croquetas', second: 'Pollo asado', third: 'Escalope' },
  },
  pilsner: {
    name: 'Pilsen',
    summary: 'Fresca, floral, amarga',
    description: 'Una lager dorada y brillante, de lúpulo herbal y final seco.',
    foods: { first: 'Pescado frito', second: 'Sushi', third: 'Aceitunas' },
  },
  brownAle: {
    name: 'Brown Ale',
    summary: 'Suave, tostada, redonda',
    description: 'Avellana, caramelo y algo de cacao, con un lúpulo discreto.',
    foods: { first: 'Lomo asado', second: 'Setas', third: 'Tarta de nueces' },
  },
  amberAle: {
    name: 'Amber Ale',
    summary: 'Tostada, acaramelada, equilibrada',
    description: 'La malta caramelo y el lúpulo se reparten el protagonismo.',
    foods: { first: 'Hamburguesas', second: 'Pizza', third: 'Pollo asado' },
  },
  paleAle: {
    name: 'Pale Ale',
    summary: 'Lupulada, fresca, equilibrada',
    description:
      'Dorada o cobriza, luce el lúpulo con más suavidad que una IPA.',
    foods: {
      first: 'Calamares fritos',
      second: 'Tacos',
      third: 'Queso cheddar',
    },
  },
  lager: {
    name: 'Lager',
    summary: 'Limpia, fresca, ligera',
    description:
      'La fermentación en frío le da un sabor limpio a cereal, con poco lúpulo.',
    foods: {
      first: 'Tortilla de patatas',
      second: 'Gambas',
      third: 'Patatas bravas',
    },
  },
  blondeAle: {
    name: 'Rubia',
    summary: 'Dorada, ligera, suave',
    description: 'Malta suave, un toque de fruta y poco amargor.',
    foods: { first: 'Ensaladilla', second: 'Gambas', third: 'Queso tierno' },
  },
  ale: {
    name: 'Ale',
    summary: 'Afrutada, redonda, versátil',
    description:
      'Una gran familia, de rubias a negras, con el toque frutal de la alta fermentación.',
    foods: {
      first: 'Carnes asadas',
      second: 'Empanadas',
      third: 'Tabla de quesos',
    },
  },
};
