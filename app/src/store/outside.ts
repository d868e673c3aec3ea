export { type Failure, refusalIn } from '../services/failure';
