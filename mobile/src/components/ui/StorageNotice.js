import { useRecordsAtRisk } from "../../hooks/useLifecycle.js";
import { Notice } from "./Notice.js";

export const StorageNotice = () =>
  useRecordsAtRisk() ? (
    <Notice
      tone="caution"
      icon="download"
      title="Add this app to your home screen"
      text="This browser may clear records that are not sent yet. Send these first, then choose Add to Home Screen in its menu."
    />
  ) : null;
