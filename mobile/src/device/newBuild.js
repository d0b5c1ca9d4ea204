/** A phone gets a new build from its store. */
export const followNewBuilds = () => undefined;
