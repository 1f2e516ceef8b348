import type { customBeer as english } from '../en/customBeer';

export const customBeer: typeof english = {
  customBeer: {
    addTitle: 'Ajouter votre bière',
    editTitle: 'Modifier la bière',
    badge: 'Votre bière',
    name: 'Nom',
    abv: 'Alcool %',
    quantity: 'Quantité',
    color: 'Couleur',
    srmValue: 'SRM {{srm}}',
    add: 'Ajouter à mon stock',
    save: 'Enregistrer',
    errors: {
      nameRequired: 'Saisissez un nom',
      nameTooLong: '120 caractères au maximum',
      textTooLong: '60 caractères au maximum',
      abvInvalid: 'Saisissez un nombre de 0 à 100',
      ibuInvalid: 'Saisissez un nombre de 0 à 1000',
      quantityInvalid: 'Saisissez un nombre entier de 1 à 99',
    },
  },
};
