export * from './message';
export * from './report';
export * from './words';
