// A screen's address is the part after "#", since the paths before it are the API's.
const read = () => window.location.hash.slice(1);

export const addressBar = {
  read,

  /** Marks the history entry too: one with no state is an address that was typed. */
  show(address) {
    const { history, location } = window;
    history.replaceState({ ...history.state }, "", address ? `#${address}` : location.pathname);
  },

  /** Calls back with each address that is typed or pasted while the app is open. */
  watch(onTyped) {
    const listener = ({ state }) => state === null && onTyped(read());
    window.addEventListener("popstate", listener);
    return () => window.removeEventListener("popstate", listener);
  },
};
