/** A download loses this mark as it is read, and without it Excel misreads accents. */
export const withByteOrderMark = (text) => text.replace(/^\ufeff?/, "\ufeff");
