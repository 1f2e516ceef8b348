import type { userData as english } from '../en/userData';

export const userData: typeof english = {
  stock: {
    status: {
      on_tap: 'En stock',
      empty: 'Épuisée',
    },
    filter: {
      on_tap: 'En stock',
      empty: 'Épuisées',
    },
    onTapQuantity: 'En stock · {{quantity}}',
    quantityValue: 'quantité {{quantity}}',
    readyToPour_one: '{{count, number}} prête à servir',
    readyToPour_other: '{{count, number}} prêtes à servir',
    changedOn: 'Modifié le {{date}}',
    notInStock: 'Pas dans votre stock',
    keptOnDevice: 'Uniquement sur ce téléphone',
    add: 'Ajouter au stock',
    markEmpty: 'Déclarer épuisée',
    refill: 'Réassortir',
    remove: 'Retirer',
    decrementBeer: 'Retirer une unité de {{name}}',
    refillBeer: 'Réassortir {{name}}',
    moreActions: 'Plus d’actions pour {{name}}',
    nothingTracked:
      'Rien pour l’instant – ajoutez des bières depuis leur fiche',
    noEntries: {
      on_tap: {
        title: 'Plus rien en stock',
        message: 'Réassortissez une bière épuisée ou ajoutez-en une.',
      },
      empty: {
        title: 'Rien n’est épuisé',
        message: 'Les bières terminées attendent ici leur réassort.',
      },
    },
    loadFailed: 'Impossible de charger votre stock',
    removeTitle: 'Retirer {{name}}\u00a0?',
    removeMessage:
      'Elle quitte votre stock. Votre évaluation et vos notes sont conservées.',
    removeCustomMessage:
      'Vous avez créé cette bière\u00a0: sa fiche et vos notes seront aussi supprimées.',
    limitReached:
      'Votre stock a atteint la limite de {{limit, number}} bières. Retirez-en une pour en ajouter une autre.',
    toast: {
      added: '{{name}} ajoutée à votre stock',
      edited: '{{name}} enregistrée',
      emptied: '{{name}} est épuisée',
      refilled: '{{name}} réassortie\u00a0: {{count}} en stock',
      decremented_one: '{{name}}\u00a0: il en reste {{count}}',
      decremented_other: '{{name}}\u00a0: il en reste {{count}}',
      restored: '{{name}} repasse à {{count}}',
      removed: '{{name}} retirée',
    },
  },
  userData: {
    saveFailed: 'Impossible d’enregistrer. Rien n’a été modifié.',
    readFailed: 'Rien n’a été modifié ni perdu.',
    newerFormat:
      'Ces données viennent d’une version plus récente de Hopshelf. Mettez l’app à jour pour les ouvrir.',
    unreadable:
      'Certaines données sont illisibles. Une copie est conservée sur ce téléphone.',
  },
  refill: {
    question: 'Combien en avez-vous au total\u00a0?',
    decrease: 'Diminuer la quantité',
    increase: 'Augmenter la quantité',
  },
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
      textTooLong: '60 caractères au maximum',
      abvInvalid: 'Saisissez un nombre de 0 à 100',
      ibuInvalid: 'Saisissez un nombre de 0 à 1000',
      quantityInvalid: 'Saisissez un nombre entier de 1 à 99',
    },
  },
  notes: {
    title: 'Mes notes',
    favorite: 'Favori',
    stars_one: '{{count}} étoile',
    stars_other: '{{count}} étoiles',
    rating: 'Votre évaluation',
    clearRating: 'Effacer l’évaluation',
    add: 'Ajouter une note',
    edit: 'Modifier la note',
    field: 'Note',
    placeholder: 'Quel goût avait-elle\u00a0? En rachèteriez-vous\u00a0?',
    length: '{{length, number}} / {{limit, number}}',
    tooLong: '{{limit, number}} caractères au maximum',
    save: 'Enregistrer la note',
    loadFailed: 'Impossible de charger vos notes',
  },
  myBeers: {
    title: 'Mes bières',
    open: 'Bières favorites et dégustées',
    favorites: {
      title: 'Favorites',
      emptyTitle: 'Pas encore de favorites',
      emptyMessage: 'Touchez le cœur d’une bière pour la retrouver ici.',
    },
    tasted: {
      title: 'Dégustées',
      emptyTitle: 'Pas encore de dégustation',
      emptyMessage:
        'Évaluez une bière ou écrivez une note pour la retrouver ici.',
    },
  },
};
