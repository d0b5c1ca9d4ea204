import { Button } from "../ui/Button.js";
import { EmptyState, Loading } from "../ui/EmptyState.js";
import { Notice } from "../ui/Notice.js";

/** Says that a query is loading or has failed. `hasContent`: something older is on screen. */
export function LoadState({ query, hasContent = Boolean(query.data) }) {
  const { error, isFetching, refetch } = query;
  if (!error) return hasContent ? null : <Loading />;
  const retry = (
    <Button label="Try again" look="outline" busy={isFetching} onPress={() => refetch()} />
  );
  return hasContent ? (
    <Notice tone="caution" title="This may be out of date" text={error.message}>
      {retry}
    </Notice>
  ) : (
    <EmptyState icon="cloud-offline" title="This could not be loaded" text={error.message}>
      {retry}
    </EmptyState>
  );
}
