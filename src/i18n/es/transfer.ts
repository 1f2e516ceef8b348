import type { transfer as english } from '../en/transfer';

export const transfer: typeof english = {
  transfer: {
    title: 'Tus datos',
    backup: {
      action: 'Guardar una copia',
      neverSaved:
        'Aún no hay copia de seguridad. Tu reserva y tus notas solo existen en este teléfono.',
      lastSaved:
        'Última copia de seguridad: {{date}}. Tu reserva y tus notas solo existen en este teléfono.',
      saved: 'Copia de seguridad guardada',
    },
    spreadsheet: {
      action: 'Exportar una hoja de cálculo',
      caption: 'Tu reserva y tus cervezas probadas, en CSV.',
      saved: 'Hoja de cálculo guardada',
    },
    preparing: 'Preparando el archivo… {{percent}}\u00a0%',
    failure: {
      noData: 'Aún no hay nada que guardar. Añade primero una cerveza.',
      notLoaded:
        'No se pudieron cargar tu reserva o tus notas. No se ha guardado ningún archivo.',
      failed:
        'No se pudo guardar el archivo. Inténtalo de nuevo o elige otra carpeta.',
    },
    reminder: 'Es hora de guardar una copia',
    dismissReminder: 'Ocultar el recordatorio de la copia',
    dismissNotice: 'Cerrar este aviso',
  },
  import: {
    title: 'Importar',
    caption:
      'Una copia de seguridad, una exportación de Untappd o CellarHQ, o una hoja de cálculo en CSV.',
    working: {
      read: 'Leyendo tu archivo',
      write: 'Importando tus cervezas',
      undo: 'Deshaciendo la importación',
    },
    percent: '{{percent}}\u00a0%',
    unnamedFile: 'Tu archivo',
    formats: {
      backup: 'Copia de Hopshelf',
      untappdCheckins: 'Check-ins de Untappd',
      untappdList: 'Lista de Untappd',
      cellarHq: 'Exportación de CellarHQ',
      spreadsheet: 'Hoja de cálculo',
    },
    rowCount_one: '{{count, number}} fila',
    rowCount_other: '{{count, number}} filas',
    counts: {
      newCount_one: 'Nueva',
      newCount_other: 'Nuevas',
      updatedCount_one: 'Actualizada',
      updatedCount_other: 'Actualizadas',
      unchangedCount_one: 'Ya está',
      unchangedCount_other: 'Ya están',
      skippedCount_one: 'Omitida',
      skippedCount_other: 'Omitidas',
    },
    checkThese: 'Revisa esto',
    showAll: 'Mostrar todo ({{total, number}})',
    ignoredColumns: 'Columnas que no se importan',
    noQuantity: {
      title: 'No hay columna de cantidades',
      caption:
        'Cada cerveza añadida a tu reserva contará como 1. Si el archivo tiene cantidades, llama «Cantidad» a su columna.',
    },
    recovery: {
      title: 'Esta copia tiene datos ilegibles',
      caption:
        'No se pueden mostrar. Se conservarán en este teléfono y en tus próximas copias.',
      confirm: 'Conservar los datos',
      imported: 'Datos conservados',
    },
    problems: {
      missingName: 'La fila {{row}} no tiene nombre de cerveza',
      totalRow: 'La fila {{row}} parece un total',
      invalidQuantity: 'Fila {{row}}: «{{value}}» no es una cantidad',
      misalignedRow: 'Fila {{row}}: «{{value}}» no encaja con las columnas',
      foreignRow: 'La fila {{row}} está fuera de la tabla',
      laterRecord: '«{{value}}» ha cambiado desde esta copia',
      duplicateBeer: '«{{value}}» ya está aquí, añadida por separado',
      invalidRecord: 'El registro {{row}} de la copia está dañado',
      invalidValue: 'Fila {{row}}: «{{value}}» no es válido para «{{column}}»',
      valueWithoutStock:
        'Fila {{row}}: «{{column}}» solo vale para una cerveza en reserva',
      textCut: 'Fila {{row}}: el texto de «{{column}}» es demasiado largo',
      quantityCapped: 'Fila {{row}}: esta cerveza suma {{value}}',
      ratingScale: 'Fila {{row}}: «{{value}}» no es una valoración sobre 5',
      abvFractions: 'Fila {{row}}: «{{value}}» parece una fracción',
    },
    effects: {
      skipped: 'Se omitirá.',
      foreignRow: 'Se omitirá. Una segunda tabla necesita su propio archivo.',
      laterRecord: 'Se conservarán tus últimos cambios.',
      duplicateBeer: 'La tendrás dos veces.',
      valueLeftOut: 'La cerveza se importará sin este valor.',
      textCut: 'Se recortará a {{limit, number}} caracteres.',
      quantityCapped: 'La cantidad quedará en {{limit, number}}.',
      ratingScale: 'Se omitirá toda la columna «{{column}}».',
      abvFractions: 'En «{{column}}», 0,065 se leerá como 6,5\u00a0%.',
    },
    dates: {
      question: '¿Qué fecha es {{value}}?',
      explanation: 'Las fechas de «{{column}}» se pueden leer de dos formas.',
      reading: '{{value}} se lee como {{date}}',
      dayFirst: 'Primero el día',
      monthFirst: 'Primero el mes',
      confirm: 'Continuar',
    },
    newInStock: 'Nuevas en Mi reserva',
    firstBeers: 'Así quedarán',
    moreBeers_one: 'y {{count, number}} más',
    moreBeers_other: 'y {{count, number}} más',
    tasted: 'Probada el {{date}}',
    confirm_one: 'Importar {{count, number}} cerveza',
    confirm_other: 'Importar {{count, number}} cervezas',
    chooseAnother: 'Elegir otro archivo',
    nothing: {
      title: 'Nada que importar',
      alreadyHere: 'Las cervezas de este archivo ya están aquí.',
      noBeers: 'Este archivo no tiene ninguna cerveza legible.',
    },
    result: {
      title_one: '{{count, number}} cerveza importada',
      title_other: '{{count, number}} cervezas importadas',
      nothingChanged: 'Lo que ya tenías no ha cambiado.',
      updated_one: 'Se actualizó {{count, number}} de tus cervezas.',
      updated_other: 'Se actualizaron {{count, number}} de tus cervezas.',
      openStock: 'Abrir Mi reserva',
      openMyBeers: 'Abrir Mis cervezas',
      undo: 'Deshacer la importación',
      undone: 'Importación deshecha',
    },
    failure: {
      write: 'La importación no terminó',
      undo: 'No se terminó de deshacer',
      undoAdvice:
        'Puede que queden cervezas importadas. Reinténtalo para quitarlas.',
      writeAdvice:
        'Tus cervezas están a salvo. Reinténtalo para terminar: no se añadirá nada dos veces.',
      storageFull:
        'El almacenamiento del teléfono está lleno. Tus cervezas están a salvo: libera espacio y vuelve a intentarlo.',
    },
    refusals: {
      emptyFile: {
        title: 'Este archivo está vacío',
        message: 'No tiene cervezas que importar.',
      },
      fileTooLarge: {
        title: 'Este archivo es demasiado grande',
        message:
          'El límite es de {{maxMegabytes, number}}\u00a0MB. Divídelo en archivos más pequeños.',
      },
      tooManyRows: {
        title: 'Este archivo tiene demasiadas filas',
        message:
          'El límite es de {{maxRowCount, number}} filas. Divídelo en archivos más pequeños.',
      },
      notUtf8: {
        title: 'Guárdalo primero como CSV',
        message:
          'Es un libro de Excel u otro archivo que no es texto UTF-8. En tu programa de hojas de cálculo, guárdalo como «CSV UTF-8».',
      },
      noNameColumn: {
        title: 'Falta la columna de nombres',
        message:
          'Llama «Nombre» o «Cerveza» a una columna. Encabezados encontrados: {{headers}}',
      },
      unbalancedQuote: {
        title: 'Hay unas comillas sin cerrar',
        message:
          'Corrige la fila {{rowNumber}} o vuelve a guardar el archivo desde tu hoja de cálculo.',
      },
      unreadableJson: {
        title: 'No se reconoce este archivo',
        message:
          'Este JSON no es una copia de Hopshelf ni una exportación completa de Untappd.',
      },
      damagedBackup: {
        title: 'Esta copia está dañada',
        message:
          'Puede que no se haya transferido entera. Vuelve a transferirla o prueba con una anterior.',
      },
      newerBackup: {
        title: 'Actualiza Hopshelf primero',
        message: 'Esta copia es de una versión más reciente de la app.',
      },
      stockLimit: {
        title: 'Demasiadas cervezas para tu reserva',
        message:
          'Tendría {{count, number}} y el límite es de {{maxCount, number}}. Quita algunas de tu reserva o del archivo.',
      },
      noteLimit: {
        title: 'Demasiadas cervezas probadas',
        message:
          'Tendrías {{count, number}} cervezas probadas, anotadas o favoritas y el límite es de {{maxCount, number}}. Quita algunas filas del archivo.',
      },
      stockSizeLimit: {
        title: 'Demasiado texto para tu reserva',
        message: 'Importa menos cervezas o acorta sus nombres y sus datos.',
      },
      readFailed: {
        title: 'No se pudo abrir este archivo',
        message: 'Si está en la nube, descárgalo primero en el teléfono.',
      },
      userDataNotLoaded: {
        title: 'No se cargaron tu reserva o tus notas',
        message:
          'La importación las necesita para evitar duplicados. Mi reserva y Mis cervezas indican qué hacer.',
      },
    },
    nothingChanged: 'No se ha cambiado nada.',
  },
};
