export * from './errors';
export * from './limits';
export * from './topics/topics';
export * from './location';
