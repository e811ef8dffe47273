export const licence = {
  'licence.error.invalidKey':
    'That is not a valid licence key. Copy the whole key and try again.',
  'licence.error.notForSale':
    'Licences are not sold in this version. Enter a key from your organisation.',
};
