/** A page prints and downloads from memory. */
export const forgetSharedFiles = async () => {};
