export * from './positions';
export * from './session';
export * from './sitting';
