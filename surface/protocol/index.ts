export * from './cards';
export * from './channel';
export * from './importing';
export * from './passage';
export * from './reading';
