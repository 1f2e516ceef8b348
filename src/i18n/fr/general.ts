import type { general as english } from '../en/general';

export const general: typeof english = {
  common: {
    retry: 'Réessayer',
    cancel: 'Annuler',
    confirm: 'Confirmer',
    close: 'Fermer',
    back: 'Retour',
    undo: 'Annuler',
    loading: 'Chargement',
    clearText: 'Effacer le texte',
    notAvailable: 'non disponible',
    goToCatalog: 'Voir le catalogue',
  },
  dateField: {
    confirm: 'Choisir',
    noDate: 'aucune date',
    clear: 'Effacer la date : {{label}}',
  },
  tabs: {
    Catalog: 'Catalogue',
    Explore: 'Explorer',
    Stock: 'Mon stock',
    Settings: 'Réglages',
  },
  ageNotice: {
    appName: 'Hopshelf',
    tagline: 'Trouvez une bière.\nSachez ce qu’il vous reste.',
    notice: 'Cette app traite de boissons alcoolisées.',
    continue: 'Continuer',
  },
  renderError: {
    title: 'Un problème est survenu',
    message: 'Votre stock et vos notes sont intacts.',
  },
  discard: {
    title: 'Abandonner vos modifications\u00a0?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Reprendre',
  },
};
