import { useServerChange, useServerList, useServerQuery } from "./useServer.js";

export const useUserList = (filters) => useServerList("/users", filters);

export const useUser = (id) => useServerQuery(`/users/${id}`);

export function useUserActions() {
  const change = useServerChange();
  return {
    add: (fields) => change("post", "/users", fields),
    update: (id, fields) => change("patch", `/users/${id}`, fields),
    resetPassword: (id) => change("post", `/users/${id}/password-reset`),
  };
}
