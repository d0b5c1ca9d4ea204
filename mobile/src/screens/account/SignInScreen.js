import { plural } from "@tih/rules";
import { Image } from "expo-image";
import { useState } from "react";
import logo from "../../../assets/logo.png";
import { KnownUsers } from "../../components/account/KnownUsers.js";
import { RoadsideButton } from "../../components/account/RoadsideButton.js";
import { SignInForm } from "../../components/account/SignInForm.js";
import { Notice } from "../../components/ui/Notice.js";
import { Stack } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { defaultServer } from "../../device/index.js";
import { useEndReason, useKnownUsers } from "../../hooks/useAccount.js";
import { useSession } from "../../hooks/useSession.js";
import { useDevicePendingCount } from "../../hooks/useSync.js";

const END_MESSAGES = {
  expired: "Your sign-in has ended. Sign in again; your records are still here.",
  unreadable: "Your saved sign-in could not be read. Sign in again; your records are still here.",
  deactivated: "This account has been deactivated. Contact your admin.",
  closed:
    "This account has been closed. What it had not sent goes to the fleet, and its data is erased from this device.",
};

export function SignInScreen() {
  const { server = defaultServer, user } = useSession();
  const reason = useEndReason();
  const knownUsers = useKnownUsers();
  const waiting = useDevicePendingCount();
  const mustReturn = ["expired", "unreadable"].includes(reason);
  // A known user, null for someone else, or undefined until the choice is made.
  const [picked, setPicked] = useState(mustReturn ? null : undefined);
  const hasChoice = knownUsers.length > 0;
  const notice = END_MESSAGES[reason] && <Notice tone="caution" text={END_MESSAGES[reason]} />;
  const lastEmail = mustReturn || (reason === "deactivated" && !hasChoice) ? user.email : "";
  return (
    <Screen title="Truck Inspection Hours" lead="none">
      <Stack gap={12} style={{ width: "100%", maxWidth: 440, alignSelf: "center" }}>
        <Stack style={{ alignItems: "center", paddingVertical: 12 }}>
          <Image
            source={logo}
            accessibilityLabel="A truck with a check mark"
            style={{ width: 88, height: 88, borderRadius: 20 }}
          />
          <Text variant="detail" style={{ textAlign: "center" }}>
            Daily inspections and hours for Ontario fleets
          </Text>
        </Stack>
        {waiting > 0 && (
          <Notice
            icon="cloud-upload"
            title={`${plural(waiting, "record")} waiting on this device`}
            text="Each is sent in its author's name when there is a connection, or else when they sign in."
          />
        )}
        {hasChoice && picked === undefined ? (
          <>
            {notice}
            <KnownUsers users={knownUsers} onPick={setPicked} />
          </>
        ) : (
          <SignInForm
            key={picked?.id}
            name={picked?.name}
            email={picked?.email ?? lastEmail}
            server={picked?.server ?? server}
            notice={!picked && notice}
            onBack={hasChoice || picked ? () => setPicked(undefined) : undefined}
          />
        )}
        <RoadsideButton />
      </Stack>
    </Screen>
  );
}
