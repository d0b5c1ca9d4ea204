import { useNavigation } from "@react-navigation/native";
import { awaitedCycleLine } from "@tih/rules";
import { useState } from "react";
import { useCycleInForce } from "../../hooks/useDriverDays.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { BackdateSheet } from "./BackdateSheet.js";

/** The hours part of the admin's page for a driver. */
export function DriverHoursButtons({ user }) {
  const navigation = useNavigation();
  const cycle = useCycleInForce(user);
  const [backdating, setBackdating] = useState(false);
  return (
    <>
      {cycle !== user.cycle && (
        <Notice icon="time" text={awaitedCycleLine({ cycle, awaitedCycle: user.cycle })} />
      )}
      <Button
        label="See hours"
        icon="time-outline"
        look="outline"
        onPress={() => navigation.navigate("DriverDays", { id: user.id })}
      />
      {!user.closedAt && (
        <Button
          label="Backdate a setting"
          icon="calendar-outline"
          look="outline"
          onPress={() => setBackdating(true)}
        />
      )}
      {backdating && <BackdateSheet user={user} onClose={() => setBackdating(false)} />}
    </>
  );
}
