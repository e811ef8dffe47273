export * from './create-translator';
export * from './en';
export * from './object-text';
export * from './search-text';
