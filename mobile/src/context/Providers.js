import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { GestureRoot } from "../device/index.js";
import { isSignedIn } from "../sync/account.js";
import { CoreContext } from "./CoreContext.js";

// Much of what the app "fetches" is local, so nothing may wait for a network.
const defaultOptions = {
  queries: { networkMode: "always", retry: false },
  mutations: { networkMode: "always" },
};

const userIdOf = (state) => isSignedIn(state) && state.session.current.user.id;

export function Providers({ core, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));

  // What one user fetched is never shown to the next.
  useEffect(
    () =>
      core.store.subscribe((state, before) => {
        if (userIdOf(state) !== userIdOf(before)) queryClient.removeQueries();
      }),
    [core, queryClient],
  );

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CoreContext.Provider value={core}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </CoreContext.Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
