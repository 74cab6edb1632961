export * from './categories';
export * from './limits';
export * from './responses';
