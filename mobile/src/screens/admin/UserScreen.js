import { formatDateTime, unitName } from "@tih/rules";
import { useRef, useState } from "react";
import { Actions } from "../../components/admin/Actions.js";
import { ConfirmButton } from "../../components/admin/ConfirmButton.js";
import { UserDeletion } from "../../components/admin/DeletionRequestCard.js";
import { LatestReports } from "../../components/admin/LatestReports.js";
import { LoadState } from "../../components/admin/LoadState.js";
import { Profile, ROLE_LABELS } from "../../components/admin/Profile.js";
import { SideBySide } from "../../components/admin/SideBySide.js";
import { SlipsButton } from "../../components/admin/SlipsButton.js";
import { UserSheet } from "../../components/admin/UserSheet.js";
import { DriverHoursButtons } from "../../components/hours/DriverHoursButtons.js";
import { Notice } from "../../components/ui/Notice.js";
import { Stack } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useVehicle } from "../../hooks/admin/useFleetVehicles.js";
import { useUser, useUserActions } from "../../hooks/admin/useUsers.js";
import { useSession } from "../../hooks/useSession.js";

const PASS_IT_ON =
  "It is shown only this once. Pass it on now: they choose their own when they sign in.";

const ADDED_BEFORE = "Your first try did add them, but its reply was lost. This password is new.";

/** `issued` is the server's reply with a temporary password. */
const TemporaryPassword = ({ issued }) => (
  <Notice
    tone="good"
    icon="key"
    title="Temporary password"
    text={issued.alreadyAdded ? `${ADDED_BEFORE} ${PASS_IT_ON}` : PASS_IT_ON}
  >
    <Text selectable variant="large" style={{ textAlign: "center" }}>
      {issued.temporaryPassword}
    </Text>
    <SlipsButton look="outline" people={[issued]} />
  </Notice>
);

function Standing({ user: { active, closedAt } }) {
  const { timezone } = useSession().fleet;
  if (active) return null;
  return closedAt ? (
    <Notice tone="neutral" title={`Account closed ${formatDateTime(closedAt, timezone)}`} />
  ) : (
    <Notice
      tone="caution"
      title="Deactivated"
      text="They cannot sign in. Their records are kept."
    />
  );
}

function AccessButtons({ user: { id, name, active }, onNewPassword }) {
  const { update, resetPassword } = useUserActions();
  // Resetting their own password would sign the admin out before they could read the new one.
  const isSelf = useSession().user.id === id;
  if (!active) {
    return (
      <ConfirmButton
        label="Reactivate"
        icon="refresh"
        title="Reactivate?"
        text={`${name} can sign in again with the password that they had.`}
        confirmLabel="Yes, reactivate"
        onConfirm={() => update(id, { active: true })}
      />
    );
  }
  return (
    <>
      {!isSelf && (
        <ConfirmButton
          label="Reset password"
          icon="key-outline"
          title="Reset password?"
          text={`${name} is signed out everywhere, and you get a temporary password to pass on.`}
          confirmLabel="Yes, reset"
          onConfirm={async () => onNewPassword(await resetPassword(id))}
        />
      )}
      <ConfirmButton
        label="Deactivate"
        icon="ban"
        tone="danger"
        title={isSelf ? "Deactivate your own account?" : "Deactivate?"}
        text={
          isSelf
            ? "You are signed out at once, and only another admin can let you back in."
            : `${name} loses access, and their history is kept. Records that they have already signed can still arrive for 30 days.`
        }
        confirmLabel={isSelf ? "Yes, deactivate myself" : "Yes, deactivate"}
        onConfirm={() => update(id, { active: false })}
      />
    </>
  );
}

export function UserScreen({ route: { params } }) {
  const query = useUser(params.id);
  const user = query.data;
  const vehicle = useVehicle(user?.assignedVehicleId).data;
  const { update } = useUserActions();
  const [issued, setIssued] = useState(params.issued);
  const [editing, setEditing] = useState(false);
  const scrollRef = useRef(null);
  const isDriver = user?.role === "driver";
  const canChange = user && !user.closedAt;
  const assigned = vehicle ? unitName(vehicle) : user?.assignedVehicleId ? "…" : "None";

  function showPassword(reply) {
    setIssued(reply);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      wide
      title={ROLE_LABELS[user?.role ?? "driver"]}
      scrollRef={scrollRef}
      footer={
        canChange && (
          <Actions buttons={[{ label: "Edit", icon: "create", onPress: () => setEditing(true) }]} />
        )
      }
    >
      {issued?.temporaryPassword && <TemporaryPassword issued={issued} />}
      <LoadState query={query} />
      {user && (
        <>
          <Standing user={user} />
          <SideBySide>
            <Stack gap={12}>
              <Profile user={user} extraFields={isDriver ? [["Assigned vehicle", assigned]] : []} />
            </Stack>
            <Stack gap={12}>
              {isDriver && <DriverHoursButtons user={user} />}
              {canChange && <AccessButtons user={user} onNewPassword={showPassword} />}
              {!user.active && <UserDeletion user={user} />}
            </Stack>
          </SideBySide>
          {isDriver && <LatestReports whose={{ driverId: user.id }} name={user.name} />}
        </>
      )}
      {editing && (
        <UserSheet
          title={`Edit ${user.role}`}
          user={user}
          onSave={(_, changes) => update(user.id, changes)}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
