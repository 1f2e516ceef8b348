import type { stock as english } from '../en/stock';

export const stock: typeof english = {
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
    keptOnDevice: 'Gardé sur ce téléphone',
    add: 'Ajouter au stock',
    markEmpty: 'Déclarer épuisée',
    refill: 'Réassortir',
    remove: 'Retirer',
    decrementBeer: 'Retirer une unité de {{name}}',
    incrementBeer: 'Ajouter une unité de {{name}}',
    refillBeer: 'Réassortir {{name}}',
    moreActions: 'Plus d’actions pour {{name}}',
    search: 'Chercher en stock',
    sort: 'Trier votre stock',
    drinkSoon: 'À boire bientôt',
    drinkBy: {
      soon: 'Avant le {{date}}',
      past: 'Expirée le {{date}}',
    },
    ratingValue: 'notée {{rating}} sur 5',
    noMatch: 'Aucun résultat ici',
    showMatches: {
      on_tap_one: 'Voir {{count, number}} bière en stock',
      on_tap_other: 'Voir {{count, number}} bières en stock',
      empty_one: 'Voir {{count, number}} bière épuisée',
      empty_other: 'Voir {{count, number}} bières épuisées',
    },
    showAll: 'Tout afficher',
    addSearchedBeer: 'Ajouter cette bière',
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
      'Vous avez créé cette bière sans la goûter ni l’annoter\u00a0: elle sera supprimée.',
    removeCustomMessageWithoutNotes:
      'Vous avez créé cette bière\u00a0: elle sera supprimée, sauf si vous l’avez évaluée, annotée ou mise en favori.',
    toast: {
      added: '{{name}} ajoutée à votre stock',
      edited: '{{name}} enregistrée',
      emptied: '{{name}} est épuisée',
      refilled: '{{name}} réassortie\u00a0: {{count}} en stock',
      decremented_one: '{{name}}\u00a0: il en reste {{count}}',
      decremented_other: '{{name}}\u00a0: il en reste {{count}}',
      restored: '{{name}} repasse à {{count}}',
      removed: '{{name}} retirée',
      tasted: '{{name}} ajoutée à Mes bières',
      incremented: '{{name}}\u00a0: {{count}} en stock',
      deleted: '{{name}} supprimée',
      undoDescription: 'Annuler remet {{name}} à {{count}}.',
    },
  },
  sort: {
    recentlyAdded: 'Ajouts récents',
    drinkFirst: 'À boire en premier',
    name: 'Nom',
    brewery: 'Brasserie',
    bestRated: 'Mieux notées',
    strongest: 'Plus fortes',
  },
  refill: {
    question:
      'Vous en aviez {{quantity}}. Combien en avez-vous au total\u00a0?',
    questionWhenEmpty:
      'Vous n’en aviez plus. Combien en avez-vous au total\u00a0?',
    lowersQuantity:
      'Votre stock baissera de {{currentQuantity}} à {{newQuantity}}.',
    decrease: 'Diminuer la quantité',
    increase: 'Augmenter la quantité',
  },
};
