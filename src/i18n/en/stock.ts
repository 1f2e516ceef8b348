export const stock = {
  stock: {
    status: {
      on_tap: 'On tap',
      empty: 'Empty',
    },
    filter: {
      on_tap: 'On tap',
      empty: 'Empty',
    },
    onTapQuantity: 'On tap · {{quantity}}',
    quantityValue: 'quantity {{quantity}}',
    readyToPour_one: '{{count, number}} ready to pour',
    readyToPour_other: '{{count, number}} ready to pour',
    changedOn: 'Changed {{date}}',
    notInStock: 'Not in your stock',
    keptOnDevice: 'Kept only on this phone',
    add: 'Add to stock',
    markEmpty: 'Mark empty',
    refill: 'Refill',
    remove: 'Remove',
    decrementBeer: 'Decrease {{name}} by 1',
    refillBeer: 'Refill {{name}}',
    moreActions: 'More actions for {{name}}',
    nothingTracked: 'Nothing tracked yet – add beers from their detail page',
    noEntries: {
      on_tap: {
        title: 'Nothing on tap',
        message: 'Refill an empty beer, or add a new one.',
      },
      empty: {
        title: 'Nothing has run out',
        message: 'Beers you finish wait here for a refill.',
      },
    },
    loadFailed: 'Couldn’t load your stock',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'It leaves your stock. Your rating and notes stay.',
    removeCustomMessage:
      'You added this beer yourself, so its details and notes go too.',
    limitReached:
      'Your stock is full at {{limit, number}} beers. Remove one to add another.',
    toast: {
      added: '{{name}} added to your stock',
      edited: '{{name}} saved',
      emptied: '{{name}} marked empty',
      refilled: '{{name}} refilled: {{count}} on tap',
      decremented_one: '{{name}}: {{count}} left',
      decremented_other: '{{name}}: {{count}} left',
      restored: '{{name}} is back to {{count}}',
      removed: '{{name}} removed',
    },
  },
  refill: {
    question: 'How many do you have in total now?',
    decrease: 'Decrease quantity',
    increase: 'Increase quantity',
  },
};
