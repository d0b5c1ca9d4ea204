import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { CrashBoundary, Failure } from "./components/ui/CrashBoundary.js";
import { Providers } from "./context/Providers.js";
import { useLifecycle } from "./hooks/useLifecycle.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { ThemeProvider } from "./styles/theme.js";

function Running({ core }) {
  useLifecycle(core);
  return (
    <Providers core={core}>
      <StatusBar style="light" />
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
    </Providers>
  );
}

/** `opening` is `core.open()`, begun before the first render. */
export function App({ core, opening }) {
  const [attempt, setAttempt] = useState(opening);
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    attempt.then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [attempt]);

  if (!outcome) return null;
  return (
    <ThemeProvider>
      {outcome.error ? (
        <Failure
          title="This device's storage could not be read"
          error={outcome.error}
          onRetry={() => setAttempt(core.open())}
        />
      ) : (
        <Running core={core} />
      )}
    </ThemeProvider>
  );
}
