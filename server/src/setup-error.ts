/** A fault in how the platform is set up or called. The command line prints it as one line, with no stack. */
export class SetupError extends Error {}
