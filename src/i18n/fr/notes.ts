import type { notes as english } from '../en/notes';

export const notes: typeof english = {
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
};
