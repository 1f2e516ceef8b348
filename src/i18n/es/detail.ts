import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  detail: {
    savedCopy: 'Copia guardada · {{date}}',
    notSaved: 'Esta cerveza aún no está guardada en tu teléfono.',
    description: 'Descripción',
    foodPairings: 'Maridajes',
    aboutStyle: 'Sobre este estilo',
    typicalOfStyle: 'Típico del estilo',
    typicalFoods: 'Suele combinar bien con',
    serving: 'Servicio',
    temperature: 'Temperatura',
    fahrenheitValue: '{{value}}\u00a0°F',
    ebcValue: '{{value}}\u00a0EBC',
    glassware: 'Vaso',
    brewing: 'Elaboración',
    fermentation: 'Fermentación',
    ingredients: {
      malt: 'Malta',
      hops: 'Lúpulo',
      yeast: 'Levadura',
      other: 'Otros',
    },
    similarBeers: 'Cervezas parecidas',
  },
};
