import { useNavigation } from "@react-navigation/native";
import { hoursEntry, useHoursSummary } from "../../hooks/useHours.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Row } from "../ui/Row.js";
import { ForgottenPunch } from "./ForgottenPunch.js";
import { Figures, PresentState } from "./HoursLeft.js";
import { HoursNotices } from "./HoursNotices.js";

export function HoursCard() {
  const navigation = useNavigation();
  const { user } = useSession();
  const summary = useHoursSummary();
  return (
    <Card>
      <Row>
        <PresentState summary={summary} />
        <Button {...hoursEntry(user)} look="outline" onPress={() => navigation.navigate("Hours")} />
      </Row>
      <ForgottenPunch punch={summary.forgottenPunch} />
      <HoursNotices notices={summary.notices} />
      <Figures summary={summary} />
    </Card>
  );
}
