const LOGIN_PAGE =
  "<!doctype html><title>Truck stop Wi-Fi</title><h1>Accept the terms to go on</h1>";
const CODES = { 401: "unauthorized", 402: "subscription_inactive", 403: "deactivated" };

function matches({ method, path = "" }, request) {
  const [pathname] = request.url.split("?");
  if (method && method !== request.method) return false;
  return path instanceof RegExp ? path.test(pathname) : path === "" || path === pathname;
}

/** Answers once the whole request has arrived, so that a client never sees a broken upload. */
const answer = (status, headers, body) => (request, response) =>
  request.resume().on("end", () => response.writeHead(status, headers).end(body));

/**
 * The switch that makes the test server misbehave. Each fault takes `{method?, path?, times?}`:
 * `path` is an exact path or a RegExp, and with no `times` it lasts until `clear()` or its own
 * `remove()`. It returns `{hits, remove}`. The oldest matching fault applies.
 */
export function createFaults() {
  const active = new Set();

  function add(where = {}, act, onRemove) {
    const fault = {
      where,
      act,
      hits: 0,
      remove() {
        active.delete(fault);
        onRemove?.();
      },
    };
    active.add(fault);
    return fault;
  }

  return {
    /** Each request seen, as `{method, url}`. Empty it freely; it keeps the last thousand. */
    requests: [],

    /** Answers `status` (500) without storing. 401, 402 and 403 carry the real server's codes. */
    fail({ status = 500, code = CODES[status] ?? "fault", retryAfter, ...rest } = {}) {
      const { message = `The stand-in answered ${status}.`, field, ...where } = rest;
      const headers = { "content-type": "application/json" };
      if (retryAfter !== undefined) headers["retry-after"] = String(retryAfter);
      return add(where, answer(status, headers, JSON.stringify({ code, message, field })));
    },

    /** Holds requests until the fault is removed, then handles those whose client still waits. */
    stall(where) {
      const held = [];
      const release = () => held.splice(0).forEach((resume) => resume());
      const hold = (request, _response, pass) =>
        held.push(() => request.socket.destroyed || pass());
      return add(where, hold, release);
    },

    /** A Wi-Fi login page: 200 with HTML. */
    loginPage: (where) => add(where, answer(200, { "content-type": "text/html" }, LOGIN_PAGE)),

    /** A Wi-Fi network that redirects to its login page. */
    redirect: (where) => add(where, answer(302, { location: "/wifi-login" })),

    /** Cuts the connection before the server sees the request. */
    dropRequest: (where) => add(where, (request) => request.socket.destroy()),

    /** Lets the server handle the request, and cuts the connection in place of the reply. */
    dropReply: (where) =>
      add(where, (request, response, pass) => {
        response.write = response.end = () => request.socket.destroy();
        pass();
      }),

    clear: () => active.forEach((fault) => fault.remove()),

    intercept(request, response, pass) {
      if (this.requests.push({ method: request.method, url: request.url }) > 1000)
        this.requests.shift();
      if (request.url === "/wifi-login") {
        return answer(200, { "content-type": "text/html" }, LOGIN_PAGE)(request, response);
      }
      const isDue = ({ where, hits }) =>
        hits < (where.times ?? Infinity) && matches(where, request);
      const fault = [...active].find(isDue);
      if (!fault) return pass();
      fault.hits += 1;
      return fault.act(request, response, pass);
    },
  };
}
