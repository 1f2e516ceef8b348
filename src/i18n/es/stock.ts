import type { stock as english } from '../en/stock';

export const stock: typeof english = {
  stock: {
    status: {
      on_tap: 'Disponible',
      empty: 'Agotada',
    },
    filter: {
      on_tap: 'Disponibles',
      empty: 'Agotadas',
    },
    onTapQuantity: 'Disponible · {{quantity}}',
    quantityValue: 'cantidad {{quantity}}',
    readyToPour_one: '{{count, number}} lista para servir',
    readyToPour_other: '{{count, number}} listas para servir',
    changedOn: 'Modificado el {{date}}',
    notInStock: 'No está en tu reserva',
    keptOnDevice: 'Solo en este teléfono',
    add: 'Añadir a la reserva',
    markEmpty: 'Dar por agotada',
    refill: 'Reponer',
    remove: 'Quitar',
    decrementBeer: 'Restar una unidad de {{name}}',
    incrementBeer: 'Sumar una unidad de {{name}}',
    refillBeer: 'Reponer {{name}}',
    moreActions: 'Más acciones para {{name}}',
    search: 'Busca en tu reserva',
    sort: 'Ordenar tu reserva',
    drinkSoon: 'Beber pronto',
    drinkBy: {
      soon: 'Antes del {{date}}',
      past: 'Venció el {{date}}',
    },
    ratingValue: 'valorada con {{rating}} de 5',
    noMatch: 'Aquí no hay resultados',
    showMatches: {
      on_tap_one: 'Ver {{count, number}} disponible',
      on_tap_other: 'Ver {{count, number}} disponibles',
      empty_one: 'Ver {{count, number}} agotada',
      empty_other: 'Ver {{count, number}} agotadas',
    },
    showAll: 'Ver todas',
    addSearchedBeer: 'Añadir esta cerveza',
    nothingTracked: 'Aún no hay nada – añade cervezas desde su ficha',
    noEntries: {
      on_tap: {
        title: 'No queda nada',
        message: 'Repón una cerveza agotada o añade una nueva.',
      },
      empty: {
        title: 'No se ha agotado nada',
        message: 'Las cervezas que termines esperarán aquí a que las repongas.',
      },
    },
    loadFailed: 'No se pudo cargar tu reserva',
    removeTitle: '¿Quitar {{name}}?',
    removeMessage:
      'Saldrá de tu reserva. Tu valoración y tus notas se conservan.',
    removeCustomMessage:
      'Creaste esta cerveza y no la has probado ni anotado, así que se eliminará.',
    removeCustomMessageWithoutNotes:
      'Creaste esta cerveza, así que se eliminará salvo que la hayas valorado, anotado o marcado como favorita.',
    toast: {
      added: '{{name}} añadida a tu reserva',
      edited: '{{name}} guardada',
      emptied: '{{name}} se ha agotado',
      refilled: '{{name}} repuesta: {{count}} en reserva',
      decremented_one: '{{name}}: queda {{count}}',
      decremented_other: '{{name}}: quedan {{count}}',
      restored: '{{name}} vuelve a {{count}}',
      removed: '{{name}} quitada de tu reserva',
      tasted: '{{name}} añadida a Mis cervezas',
      incremented: '{{name}}: {{count}} en reserva',
      deleted: '{{name}} eliminada',
      undoDescription: 'Deshacer devuelve {{name}} a {{count}}.',
    },
  },
  sort: {
    recentlyAdded: 'Añadidas recientemente',
    drinkFirst: 'Para beber antes',
    name: 'Nombre',
    brewery: 'Cervecería',
    bestRated: 'Mejor valoradas',
    strongest: 'Más fuertes',
  },
  refill: {
    question: 'Tenías {{quantity}}. ¿Cuántas tienes ahora en total?',
    questionWhenEmpty: 'No te quedaba ninguna. ¿Cuántas tienes ahora en total?',
    lowersQuantity:
      'La cantidad bajará de {{currentQuantity}} a {{newQuantity}}.',
    decrease: 'Reducir la cantidad',
    increase: 'Aumentar la cantidad',
  },
};
