import { useServerChange, useServerQuery } from "./useServer.js";

/** The records that the fleet's devices hold and the server has refused. */
export function useRefusals() {
  const { data } = useServerQuery("/refusals");
  const change = useServerChange();
  return {
    refusals: data?.items ?? [],
    dismiss: ({ id }) => change("post", `/refusals/${encodeURIComponent(id)}/dismiss`),
  };
}
