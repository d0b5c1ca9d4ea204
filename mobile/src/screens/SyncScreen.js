import { plural } from "@tih/rules";
import { ClockNotice } from "../components/sending/ClockNotice.js";
import { QueueCard } from "../components/sending/QueueCard.js";
import { Button } from "../components/ui/Button.js";
import { EmptyState } from "../components/ui/EmptyState.js";
import { List } from "../components/ui/List.js";
import { Notice } from "../components/ui/Notice.js";
import { Stack } from "../components/ui/Row.js";
import { Screen } from "../components/ui/Screen.js";
import { StorageNotice } from "../components/ui/StorageNotice.js";
import { Text } from "../components/ui/Text.js";
import {
  useDamaged,
  useOthersPendingCount,
  usePendingCount,
  useQueue,
  useSync,
} from "../hooks/useSync.js";

function Status() {
  const { online, refreshError, launchError } = useSync();
  const pending = usePendingCount();
  const others = useOthersPendingCount();
  const damaged = useDamaged();
  return (
    <Stack gap={12} style={{ padding: 12 }}>
      {!online && (
        <Notice
          tone="caution"
          icon="cloud-offline"
          title="Offline"
          text="Records wait on this device and go by themselves when the connection is back."
        />
      )}
      {online && refreshError && (
        <Notice tone="caution" title="The last download failed" text={refreshError.message} />
      )}
      <StorageNotice />
      {launchError && (
        <Notice
          tone="caution"
          title="This browser may not open the app offline"
          text={launchError.message}
        />
      )}
      {damaged.total > 0 && (
        <Notice
          tone={damaged.unseen > 0 ? "danger" : "neutral"}
          title={`${plural(damaged.total, "stored item")} could not be read`}
          text="Set aside, not deleted. What had been sent comes back from the server; tell your admin if a record is missing."
        >
          {damaged.unseen > 0 && (
            <Button label="Understood" look="outline" tone="danger" onPress={damaged.acknowledge} />
          )}
        </Notice>
      )}
      <ClockNotice />
      {others > 0 && (
        <Notice
          icon="people"
          title={`${plural(others, "record")} of other drivers waiting`}
          text="Each is sent in its author's name when there is a connection, or else when they sign in."
        />
      )}
      {pending > 0 && <Text variant="heading">{`${pending} pending`}</Text>}
    </Stack>
  );
}

export function SyncScreen() {
  const { items, sendAgain } = useQueue();
  const { busy, sendNow } = useSync();
  const emptyTitle =
    useOthersPendingCount() > 0 ? "Nothing of yours is waiting." : "Nothing is waiting to be sent.";
  return (
    <Screen
      list
      title="Sync"
      lead="menu"
      footer={<Button label="Send now" icon="sync" busy={busy} onPress={sendNow} />}
    >
      <List
        tabIndex={0}
        data={items}
        keyExtractor={(item) => `${item.key} ${item.id}`}
        renderItem={({ item }) => <QueueCard item={item} onSendAgain={sendAgain} />}
        ListHeaderComponent={Status}
        ListEmptyComponent={<EmptyState icon="cloud-done" title={emptyTitle} />}
      />
    </Screen>
  );
}
