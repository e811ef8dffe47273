export * from './initials';
export * from './metrics';
export * from './palettes';
export * from './symbols/catalogue';
export * from './symbols/symbol-svg';
