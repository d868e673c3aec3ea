export { useWrite, type Writer } from './outbox/hooks';
