import { useNavigation } from "@react-navigation/native";
import { formatDateTime, unitName } from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { useReportsToTakeOver } from "../../hooks/useTakeOver.js";
import { Button } from "../ui/Button.js";

/** Leads to the report that someone else made for this unit, if the driver could rely on it. */
export function TakeOverButton({ unit }) {
  const navigation = useNavigation();
  const timezone = useTimezone();
  const report = useReportsToTakeOver()(unit);
  if (!report) return null;
  return (
    <Button
      label={`Take over ${unitName(unit)}`}
      detail={`Inspected by ${report.driverName}, ${formatDateTime(report.signedAt, timezone)}`}
      look="outline"
      onPress={() => navigation.navigate("TakeOver", { unit })}
    />
  );
}
