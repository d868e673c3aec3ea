export { actOnApplication } from './act.js';
export { submitApplication, type SubmissionRequest } from './submit.js';
