import * as z from "zod";
import { LIMITS } from "../limits.js";

export const email = z
  .string("Enter the e-mail address.")
  .trim()
  .toLowerCase()
  .max(254, "This e-mail address is too long.")
  .regex(/^[^\s@\0]+@[^\s@\0]+$/, "Enter an e-mail address, such as name@example.com.");

const password = z
  .string("Enter the password.")
  .min(1, "Enter the password.")
  .max(LIMITS.passwordMaxChars, `A password has at most ${LIMITS.passwordMaxChars} characters.`);

export const loginSchema = z.object({ email, password });

export const passwordChangeSchema = z
  .object({
    currentPassword: password,
    newPassword: password.min(
      LIMITS.passwordMinChars,
      `Use at least ${LIMITS.passwordMinChars} characters.`,
    ),
  })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    path: ["newPassword"],
    error: "Choose a password that differs from the current one.",
  });

// People type the host alone; a real server is behind TLS.
const serverAddress = z
  .string()
  .trim()
  .overwrite((typed) => (typed.includes("://") ? typed : `https://${typed}`))
  .overwrite((address) => address.replace(/\/+$/, "").toLowerCase())
  .regex(/^https?:\/\/[^\s/|?#]+$/, "Enter the server's address, such as fleet.example.com.");

export const signInFormSchema = loginSchema.extend({ server: serverAddress });
