import type { userData as english } from '../en/userData';

export const userData: typeof english = {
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
    refillBeer: 'Reponer {{name}}',
    moreActions: 'Más acciones para {{name}}',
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
      'Creaste esta cerveza, así que también se eliminarán sus datos y tus notas.',
    limitReached:
      'Tu reserva ha llegado al límite de {{limit, number}} cervezas. Quita una para añadir otra.',
    toast: {
      added: '{{name}} añadida a tu reserva',
      edited: '{{name}} guardada',
      emptied: '{{name}} se ha agotado',
      refilled: '{{name}} repuesta: {{count}} en reserva',
      decremented_one: '{{name}}: queda {{count}}',
      decremented_other: '{{name}}: quedan {{count}}',
      restored: '{{name}} vuelve a {{count}}',
      removed: '{{name}} eliminada',
    },
  },
  userData: {
    saveFailed: 'No se pudo guardar. No se ha cambiado nada.',
    readFailed: 'No se ha cambiado ni perdido nada.',
    newerFormat:
      'Estos datos son de una versión más reciente de Hopshelf. Actualiza la app para abrirlos.',
    unreadable:
      'No se pudieron leer algunos datos. Se conserva una copia en este teléfono.',
  },
  refill: {
    question: '¿Cuántas tienes ahora en total?',
    decrease: 'Reducir la cantidad',
    increase: 'Aumentar la cantidad',
  },
  customBeer: {
    addTitle: 'Añade tu cerveza',
    editTitle: 'Editar la cerveza',
    badge: 'Tu cerveza',
    name: 'Nombre',
    abv: 'Alcohol %',
    quantity: 'Cantidad',
    color: 'Color',
    srmValue: 'SRM {{srm}}',
    add: 'Guardar en mi reserva',
    save: 'Guardar cambios',
    errors: {
      nameRequired: 'Escribe un nombre',
      textTooLong: 'Usa 60 caracteres como máximo',
      abvInvalid: 'Escribe un número del 0 al 100',
      ibuInvalid: 'Escribe un número del 0 al 1000',
      quantityInvalid: 'Escribe un número entero del 1 al 99',
    },
  },
  notes: {
    title: 'Mis notas',
    favorite: 'Favorita',
    stars_one: '{{count}} estrella',
    stars_other: '{{count}} estrellas',
    rating: 'Tu valoración',
    clearRating: 'Borrar la valoración',
    add: 'Añadir una nota',
    edit: 'Editar la nota',
    field: 'Nota',
    placeholder: '¿A qué sabía? ¿La volverías a comprar?',
    length: '{{length, number}} / {{limit, number}}',
    tooLong: 'Usa {{limit, number}} caracteres como máximo',
    save: 'Guardar la nota',
    loadFailed: 'No se pudieron cargar tus notas',
  },
  myBeers: {
    title: 'Mis cervezas',
    open: 'Cervezas favoritas y probadas',
    favorites: {
      title: 'Favoritas',
      emptyTitle: 'Aún no hay favoritas',
      emptyMessage: 'Toca el corazón de una cerveza para guardarla aquí.',
    },
    tasted: {
      title: 'Probadas',
      emptyTitle: 'Aún no has probado ninguna',
      emptyMessage: 'Valora una cerveza o escribe una nota y aparecerá aquí.',
    },
  },
};
