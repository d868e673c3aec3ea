/** A failure that the person at the terminal can act on. It is printed as one line, with exit status 1. */
export class CommandError extends Error {}
