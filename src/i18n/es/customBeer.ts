import type { customBeer as english } from '../en/customBeer';

export const customBeer: typeof english = {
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
      nameTooLong: 'Usa 120 caracteres como máximo',
      textTooLong: 'Usa 60 caracteres como máximo',
      abvInvalid: 'Escribe un número del 0 al 100',
      ibuInvalid: 'Escribe un número del 0 al 1000',
      quantityInvalid: 'Escribe un número entero del 1 al 99',
    },
  },
};
