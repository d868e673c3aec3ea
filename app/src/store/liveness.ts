export { useSync } from './sync/hooks';
