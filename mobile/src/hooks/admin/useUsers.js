import { newId } from "../../device/index.js";
import { useServerChange, useServerList, useServerQuery } from "./useServer.js";

export const useUserList = (filters) => useServerList("/users", filters);

export const useUser = (id) => useServerQuery(`/users/${id}`);

// Tries that got no reply, by e-mail address. The next try is sent as the same request.
const unanswered = new Map();

export function useUserActions() {
  const change = useServerChange();

  async function add(fields) {
    if (!unanswered.has(fields.email)) unanswered.set(fields.email, newId());
    const user = await change("post", "/users", {
      ...fields,
      requestId: unanswered.get(fields.email),
    });
    unanswered.delete(fields.email);
    return user;
  }

  return {
    add,
    update: (id, fields) => change("patch", `/users/${id}`, fields),
    resetPassword: (id) => change("post", `/users/${id}/password-reset`),
  };
}
