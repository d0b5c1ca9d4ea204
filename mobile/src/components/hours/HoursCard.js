import { useNavigation } from "@react-navigation/native";
import { hoursEntry } from "../../hooks/useHours.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Row } from "../ui/Row.js";
import { Figures, PresentState } from "./HoursLeft.js";

export function HoursCard({ summary }) {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Card>
      <Row>
        <PresentState summary={summary} />
        <Button {...hoursEntry(user)} look="outline" onPress={() => navigation.navigate("Hours")} />
      </Row>
      <Figures summary={summary} />
    </Card>
  );
}
