// A page sends only while it is open.
export const backgroundWork = { define() {}, async want() {} };
