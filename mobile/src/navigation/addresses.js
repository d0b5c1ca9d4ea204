import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import { can } from "@tih/rules";
import { routesFor } from "./routes.js";

// An admin's screens have addresses. A route's `path` is its own, and `under` names the list that
// lies under it. Only params that are text go in an address, so a secret is passed in an object.

const pathOf = ({ name, path }) => path ?? name.replace(/\B[A-Z]/g, "-$&").toLowerCase();

const addressed = (user) => (can(user, "drive") ? [] : routesFor(user));

const configOf = (routes) => ({
  screens: Object.fromEntries(routes.map((route) => [route.name, pathOf(route)])),
});

/** The address of the screen that is shown, or "" if it has none. */
export function addressOf(user, { name, params = {} }) {
  const routes = addressed(user);
  if (!routes.some((route) => route.name === name)) return "";
  const texts = Object.entries(params).filter(([, value]) => typeof value === "string");
  return getPathFromState(
    { routes: [{ name, params: Object.fromEntries(texts) }] },
    configOf(routes),
  );
}

/** The stack of screens that an address stands for, if this user has that screen. */
export function stackAt(user, address) {
  const routes = addressed(user);
  if (!address || routes.length === 0) return undefined;
  let target;
  try {
    target = getStateFromPath(address, configOf(routes))?.routes[0];
  } catch (error) {
    if (!(error instanceof URIError)) throw error;
  }
  if (!target) return undefined;
  const { under } = routes.find((route) => route.name === target.name);
  const below = [...new Set([routes[0].name, under])].filter(
    (name) => name !== target.name && routes.some((route) => route.name === name),
  );
  const stack = [...below.map((name) => ({ name })), { name: target.name, params: target.params }];
  return { index: stack.length - 1, routes: stack };
}
