import { useNavigation } from "@react-navigation/native";
import { airTestSteps, airTestSummary } from "@tih/rules";
import { useDraft } from "../../hooks/useDraft.js";
import { Button } from "../ui/Button.js";

/** The way into the guided test, at the stop whose items it tests. */
export function AirTestRow({ stop, units }) {
  const navigation = useNavigation();
  const readings = useDraft("inspection", airTestSummary);
  if (airTestSteps(stop.items, units).length === 0) return null;
  return (
    <Button
      label="Air-brake test"
      detail={readings || "Optional: steps, timers and limits"}
      icon="timer-outline"
      look="outline"
      style={{ margin: 10, marginTop: 4 }}
      onPress={() => navigation.navigate("AirTest")}
    />
  );
}
