/** The installed app has no address bar. */
export const addressBar = { read: () => "", show: () => {}, watch: () => () => {} };
