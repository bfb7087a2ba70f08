/** Relative to the repository root. Its files deploy with the functions. */
export const DATA_DIRECTORY = 'functions/data';
