import { SeverityBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";

/** The descriptions of an item to pick from, each with its class. */
export const DescriptionList = ({ descriptions, onPick }) =>
  descriptions.map((description) => (
    <ListRow
      key={description.id}
      title={description.text}
      detail={description.noteRequired ? "Not on the schedule. You add a note." : description.hint}
      badges={<SeverityBadge severity={description.severity} />}
      icon={null}
      onPress={() => onPick(description)}
    />
  ));
