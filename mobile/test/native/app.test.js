import { act, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import sharp from "sharp";
import { makeJpeg } from "../../../server/test/support/jpeg.js";
import * as device from "../../src/device/index.js";
import { fetchPhoto } from "../../src/hooks/usePhotos.js";
import { DrawerMenu } from "../../src/navigation/DrawerMenu.js";
import { routesFor } from "../../src/navigation/routes.js";
import {
  expectNoBareText,
  fill,
  finishAndSign,
  launch,
  openPhoto,
  see,
  settled,
  signInAs,
  startDefect,
  tap,
} from "./support/app.js";
import { phone, readFile, relaunch } from "./support/phone.js";
import { withRealServer } from "./support/realServer.js";

const newFleet = withRealServer();

test("a driver signs in, inspects with a defect photo, and shows and shares the report", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  phone.picks = [await makeJpeg({ width: 2000, height: 1500, orientation: 6 })];
  await tap("Take photo");
  await see("Photos (1 of 5)");
  await openPhoto("Photo 1 of 1");
  await tap("Zoom");
  await fireEventAsync.press(await see("Close"));
  await finishAndSign();
  await see("Sent to your fleet.");
  await settled(core);

  const { items } = await fleet.asAdmin({ url: "/inspections" });
  expect(items).toMatchObject([{ odometerKm: 412_330, defects: [{ note: "Seen at the gate" }] }]);
  const [{ id, photoIds }] = items[0].defects;
  const onPhone = await device.photoFiles.dataUri(photoIds[0]);
  expect(await fetchPhoto({ request: fleet.asAdmin }, id, photoIds[0])).toBe(onPhone);
  const image = await sharp(readFile(await device.photoFiles.uri(photoIds[0]))).metadata();
  expect(image).toMatchObject({ width: 1200, height: 1600 });

  screen.unmount();
  relaunch();
  const reopened = launch();
  await tap("Roadside View");
  await see(/^Valid until \w+ \d/);
  await see(/Seen at the gate/);
  expect(screen.getByLabelText("Signature of Sample Driver 1")).toBeOnTheScreen();
  await tap("Share as PDF");
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].text).toContain(onPhone);
  await settled(reopened);
});

test("camera denied: a notice shows, and the defect is signed with no photo", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  phone.allows.camera = false;
  await tap("Take photo");
  await see("Camera access is off");
  await finishAndSign();
  await settled(core);
  const { items } = await fleet.asAdmin({ url: "/defects" });
  expect(items).toMatchObject([{ note: "Seen at the gate", photoIds: [] }]);
});

test("D2: killed with the camera open, the app reopens on the defect, with the photo on Android", async () => {
  await settled(await startDefect(await newFleet()));
  Object.assign(phone, { staysInPicker: true, picks: [await makeJpeg()] });
  await tap("Take photo");
  await waitFor(() => expect(phone.pickerOptions).not.toBeNull());
  screen.unmount();
  relaunch();

  const core = launch();
  await screen.findByDisplayValue("Seen at the gate");
  await waitFor(() => expect(core.drafts.get("inspection").pendingPhoto).toBeNull());
  await see(`Photos (${Platform.OS === "android" ? 1 : 0} of 5)`);
  await settled(core);
});

test("each screen in the driver's menu and the admin's opens", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  await finishAndSign();
  await tap("Done");

  async function tour() {
    await settled(core);
    const { user } = core.store.getState().session.current;
    for (const { menu } of routesFor(user).filter((route) => route.menu)) {
      if (!screen.queryByRole("button", { name: "Menu" })) await tap("Back");
      await tap("Menu");
      const drawer = within(screen.UNSAFE_getByType(DrawerMenu));
      await fireEventAsync.press(drawer.getByText(menu.label));
      await screen.findByRole("heading", { name: menu.label });
      await waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));
      expect(screen.queryByText("This screen could not be shown")).toBeNull();
      expectNoBareText();
    }
  }

  await tour();
  await act(core.account.signOut);
  await signInAs(fleet.adminSignIn);
  await see("Dashboard");
  await tour();
});

test("a repair's odd odometer reading is confirmed in the same sheet, and then saved", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  await finishAndSign();
  await settled(core);
  await act(core.account.signOut);
  await signInAs(fleet.adminSignIn);
  await fireEventAsync.press(await see(/Seen at the gate/));
  await tap("Mark repaired");
  await fill("Repair note", "Freed the latch");
  await fill("Odometer (km)", "41 240");
  await tap("Save repair");
  await see("41,240 km is below the last reading, 412,330 km.");
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await fill("Odometer (km)", "41 250");
  await tap("It is right");
  await see("41,250 km is below the last reading, 412,330 km.");
  await tap("It is right");
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
  await settled(core);
  const { items } = await fleet.asAdmin({ url: "/defects", params: { state: "repaired" } });
  const { actions } = await fleet.asAdmin({ url: `/defects/${items[0].id}` });
  expect(actions).toMatchObject([{ note: "Freed the latch", odometerKm: 41_250 }]);
});

test("an exempt driver punches in, and the sheet for a missed shift opens and checks its times", async () => {
  const fleet = await newFleet();
  const { items } = await fleet.asAdmin({ url: "/users", params: { role: "driver" } });
  const data = { logMode: "exempt160" };
  await fleet.asAdmin({ method: "patch", url: `/users/${items[0].id}`, data });
  const core = launch();
  await signInAs(fleet.signIn);
  await tap("Shift");
  await tap("Punch In");
  await tap("Later");
  await see("Still punched in");
  await tap("Add a missed shift");
  await tap(/^Out time: \d\d:\d\d$/);
  await tap("Save");
  await see(/The out time must be after the in time/);
  await settled(core);
});
