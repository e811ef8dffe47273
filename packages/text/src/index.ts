export * from './create-translator';
export * from './en';
export * from './entity-text';
export * from './object-text';
export * from './search-text';
