import { can, isVerb } from "@tih/rules";
import { errors } from "../errors.js";
import { identify } from "../services/auth.js";

/**
 * Guards every route of a scope. A route's `config` says who may call it: `access` is "public",
 * "user" or a verb of `can`; `whileUnpaid` and `withTemporaryPassword` lift those two blocks;
 * `withUploadToken` lets an upload token stand for an access token.
 */
export function guardRoutes(app, context) {
  app.decorateRequest("caller", null);

  app.addHook("onRoute", (route) => {
    const { access, whileUnpaid, withTemporaryPassword } = route.config ?? {};
    if (!["public", "user"].includes(access) && !isVerb(access)) {
      throw new Error(`${route.method} ${route.url} does not say who may call it.`);
    }
    if (access === "public") return;

    route.onRequest = async (request) => {
      const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
      const caller = await identify(context, token, route.config);
      if (caller.mustChangePassword && !withTemporaryPassword)
        throw errors.passwordChangeRequired();
      if (caller.subscriptionStatus !== "active" && !whileUnpaid)
        throw errors.subscriptionInactive();
      if (access !== "user" && !can(caller, access)) throw errors.forbidden();
      request.caller = caller;
    };
  });
}
