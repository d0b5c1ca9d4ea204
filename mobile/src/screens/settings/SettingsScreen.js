import { SignOutButton } from "../../components/account/SignOutButton.js";
import { Profile } from "../../components/admin/Profile.js";
import { Screen } from "../../components/ui/Screen.js";
import { useSession } from "../../hooks/useSession.js";
import { ChangePasswordButton } from "./ChangePasswordButton.js";
import { DeletionCard } from "./DeletionCard.js";
import { FleetCard } from "./FleetCard.js";
import { PrivacyButton } from "./PrivacyButton.js";

export function SettingsScreen() {
  const { user } = useSession();
  return (
    <Screen title="Settings" lead="menu">
      <Profile user={user} />
      <ChangePasswordButton />
      <SignOutButton />
      <FleetCard />
      <DeletionCard />
      <PrivacyButton />
    </Screen>
  );
}
