/** The secret that holds the tokens of whoever is signed in. */
export const SESSION = 'session';
