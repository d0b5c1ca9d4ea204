import { ApiError } from "./ApiError.js";
import { request } from "./request.js";

/** Signs in or refreshes. Resolves to the tokens, with `user`, `fleet` and `originId`. */
export const requestTokens = (server, url, data, options) =>
  request(server, {
    method: "post",
    url,
    data,
    isAnswer: (reply) => reply.refreshToken,
    ...options,
  });

export const logOut = (server, refreshToken, options) =>
  request(server, { method: "post", url: "/auth/logout", data: { refreshToken }, ...options });

/**
 * Calls as one signed-in user. A client keeps its own tokens, so a request that is under way when
 * another driver signs in never goes out in the new driver's name.
 */
export function createClient({ server, tokens: firstTokens, onTokens, onOutcome, clock }) {
  let tokens = firstTokens;
  let refreshing = null;

  async function refresh() {
    const { refreshToken } = tokens;
    try {
      tokens = await requestTokens(server, "/auth/refresh", { refreshToken }, { clock });
    } catch (error) {
      // The request that is waiting for the token is not the one that was refused.
      throw error.kind === "refused" ? new ApiError("retry", error.message) : error;
    }
    await onTokens(tokens);
  }

  async function requestWithRefresh(options) {
    const token = tokens.accessToken;
    try {
      return await request(server, { ...options, clock, token });
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    if (token === tokens.accessToken) {
      refreshing ??= refresh().finally(() => (refreshing = null));
      await refreshing;
    }
    return request(server, { ...options, clock, token: tokens.accessToken });
  }

  async function call(options) {
    try {
      const reply = await requestWithRefresh(options);
      onOutcome(null);
      return reply;
    } catch (error) {
      onOutcome(error);
      throw error;
    }
  }

  return {
    request: call,
    get: (url, params) => call({ url, params }),
    post: (url, data = {}) => call({ method: "post", url, data }),
    patch: (url, data) => call({ method: "patch", url, data }),
    logOut: () => logOut(server, tokens.refreshToken, { clock }),
  };
}
