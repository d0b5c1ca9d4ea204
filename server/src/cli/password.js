import { email } from "@tih/rules";
import { findCredentials } from "../data/users.js";
import { SetupError } from "../errors.js";
import { parse } from "../validation.js";
import { resetPassword } from "../services/passwordChanges.js";
import { withContext } from "./database.js";

export async function reset(settings, typedEmail) {
  const address = parse(email, typedEmail);
  const user = await withContext(settings, {}, async (context) => {
    const found = await findCredentials(context.db, { email: address });
    if (!found) throw new SetupError(`No user has the e-mail address ${address}.`);
    return resetPassword(context, found.user);
  });
  console.log(`Temporary password for ${address}: ${user.temporaryPassword}`);
  if (!user.active) console.log("This account is deactivated: an admin must reactivate it.");
}
