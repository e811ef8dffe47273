export * from './initials';
export * from './metrics';
export * from './palettes';
