export { actOnApplication } from './act.js';
export { reassignApplication, type Reassignment } from './reassign.js';
export { submitApplication, type SubmissionRequest } from './submit.js';
export type { Actor } from './write.js';
