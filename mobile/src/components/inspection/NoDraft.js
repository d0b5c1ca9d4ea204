import { EmptyState } from "../ui/EmptyState.js";
import { Screen } from "../ui/Screen.js";

/** A draft's screen after the draft has gone, reached by a browser's history or from another tab. */
export const NoDraft = () => (
  <Screen title="Inspection">
    <EmptyState icon="clipboard-outline" title="This draft was signed or deleted." />
  </Screen>
);
