export const customBeer = {
  customBeer: {
    addTitle: 'Add your own beer',
    editTitle: 'Edit beer',
    badge: 'Your own beer',
    name: 'Name',
    abv: 'ABV %',
    quantity: 'Quantity',
    color: 'Color',
    srmValue: 'SRM {{srm}}',
    add: 'Save to my stock',
    save: 'Save changes',
    errors: {
      nameRequired: 'Enter a name',
      nameTooLong: 'Use 120 characters or fewer',
      textTooLong: 'Use 60 characters or fewer',
      abvInvalid: 'Enter a number from 0 to 100',
      ibuInvalid: 'Enter a number from 0 to 1000',
      quantityInvalid: 'Enter a whole number from 1 to 99',
    },
  },
};
