import { useNavigation } from "@react-navigation/native";
import { useMayShowRoadside } from "../../hooks/useAccount.js";
import { Button } from "../ui/Button.js";

export function RoadsideButton(button) {
  const navigation = useNavigation();
  if (!useMayShowRoadside()) return null;
  return (
    <Button
      label="Roadside View"
      icon="shield-checkmark"
      look="outline"
      onPress={() => navigation.navigate("Roadside")}
      {...button}
    />
  );
}
