export * from '../leave-account/taken.js';
