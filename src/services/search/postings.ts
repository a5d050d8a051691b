/** A posting is `documentId << POSTING_FLAG_BITS | flags`. A document is a town or a place. */
export const POSTING_FLAG_BITS = 2;

/** The term is a single word from within a name, not a whole name. */
export const WORD_FLAG = 1;

/** The term comes from an alternate name, or from the town in which the document lies. */
export const ALTERNATE_FLAG = 2;
