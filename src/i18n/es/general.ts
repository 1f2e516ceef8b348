import type { general as english } from '../en/general';

export const general: typeof english = {
  common: {
    retry: 'Reintentar',
    cancel: 'Cancelar',
    confirm: 'Confirmar',
    close: 'Cerrar',
    back: 'Atrás',
    undo: 'Deshacer',
    loading: 'Cargando',
    clearText: 'Borrar el texto',
    notAvailable: 'no disponible',
    goToCatalog: 'Ir al catálogo',
  },
  dateField: {
    confirm: 'Elegir fecha',
    noDate: 'sin fecha',
    clear: 'Borrar fecha: {{label}}',
  },
  tabs: {
    Catalog: 'Catálogo',
    Explore: 'Explorar',
    Stock: 'Mi reserva',
    Settings: 'Ajustes',
  },
  ageNotice: {
    appName: 'Hopshelf',
    tagline: 'Encuentra una cerveza.\nControla las que tienes en casa.',
    notice: 'Esta app trata sobre bebidas alcohólicas.',
    continue: 'Continuar',
  },
  renderError: {
    title: 'Algo ha salido mal',
    message: 'Tu reserva y tus notas están a salvo.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
