export const notes = {
  notes: {
    title: 'My notes',
    favorite: 'Favorite',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    rating: 'Your rating',
    clearRating: 'Clear rating',
    add: 'Add a note',
    edit: 'Edit note',
    field: 'Note',
    placeholder: 'How did it taste? Would you buy it again?',
    length: '{{length, number}} / {{limit, number}}',
    tooLong: 'Use {{limit, number}} characters or fewer',
    save: 'Save note',
    loadFailed: 'Couldn’t load your notes',
  },
};
