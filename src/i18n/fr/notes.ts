import type { notes as english } from '../en/notes';

export const notes: typeof english = {
  notes: {
    favorite: 'Favori',
    rating: 'Votre évaluation',
    ratingValue: '{{rating}} sur 5',
    notRated: 'Pas encore évaluée',
    decreaseRating: 'Baisser l’évaluation',
    increaseRating: 'Augmenter l’évaluation',
    tastedDate: 'Dégustée le',
    tastedOn: 'Dégustée le {{date}}',
    lastConsumedOn: 'Dernière servie le {{date}}',
    noTastedDate: 'Pas de date de dégustation',
    clear: 'Effacer',
    clearRating: 'Effacer l’évaluation',
    add: 'Ajouter une note',
    field: 'Note',
    placeholder: 'Quel goût avait-elle\u00a0? En rachèteriez-vous\u00a0?',
    length: '{{length, number}} / {{limit, number}}',
    tooLong: '{{limit, number}} caractères au maximum',
    save: 'Enregistrer la note',
    loadFailed: 'Impossible de charger vos notes',
  },
};
