export { actOnApplication } from './act.js';
export { submitApplication, type SubmissionRequest } from './submit.js';
export type { Actor } from './write.js';
