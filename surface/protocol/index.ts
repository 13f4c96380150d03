export * from './cards';
export * from './channel';
export * from './importing';
export * from './reading';
