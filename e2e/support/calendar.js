/** Every server here starts on Wednesday 10 March 2027 in India, so that tests can name their dates. */
export const START = '2027-03-10T09:00:00+05:30';
