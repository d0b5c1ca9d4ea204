import {
  act,
  configure,
  fireEventAsync,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { timeoutManager } from "@tanstack/react-query";
import { LATEST_EDITION } from "@tih/rules";
import { Platform, ScrollView } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";
import { makeJpeg } from "../../../server/test/support/jpeg.js";
import { App } from "../../src/App.js";
import { PhotoViewer } from "../../src/components/defect/PhotoViewer.js";
import { SignaturePad } from "../../src/components/record/SignaturePad.js";
import { createCore } from "../../src/core.js";
import * as device from "../../src/device/index.js";
import { fetchPhoto } from "../../src/hooks/usePhotos.js";
import { DrawerMenu } from "../../src/navigation/DrawerMenu.js";
import { routesFor } from "../../src/navigation/routes.js";
import { ChecklistScreen } from "../../src/screens/driver/ChecklistScreen.js";
import { phone, readFile, relaunch } from "./support/phone.js";
import { withRealServer } from "./support/realServer.js";

const newFleet = withRealServer();
configure({ asyncUtilTimeout: 30_000 });

// The server answers in its own time, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// The query cache's five-minute timers must not keep jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, ms) => setTimeout(task, ms).unref(),
  setInterval: (task, ms) => setInterval(task, ms).unref(),
  clearTimeout,
  clearInterval,
});

/** Text directly in a View shows in a browser, and is an error on a phone. */
function expectNoBareText() {
  const children = screen.UNSAFE_queryAllByType("View").flatMap((view) => view.children);
  expect(children.filter((child) => typeof child === "string")).toEqual([]);
}

async function see(text) {
  const [first] = await screen.findAllByText(text);
  expectNoBareText();
  return first;
}

const control = (name) => screen.findByRole(/button|checkbox|radio/, { name, disabled: false });
const tap = async (name) => fireEventAsync.press(await control(name));
const fill = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

function launch() {
  const core = createCore(device);
  render(<App core={core} opening={core.open()} />);
  return core;
}

const settled = (core) => act(() => core.sync().then(core.store.save));

async function signInAs({ email, password, server }) {
  await fill("E-mail", email);
  await fill("Password", password);
  await fill("Server", server);
  await tap("Sign in");
}

/** From a fresh install to the open sheet of a defect on the first item. */
async function startDefect({ signIn }) {
  const core = launch();
  await signInAs(signIn);
  await see(/Truck 101/);
  await tap("Start Inspection");
  await fill("Odometer (km)", "412,330");
  await tap("Begin walk-around");
  await tap(/^Tractor/);
  await tap("Save equipment");
  await waitFor(() => expect(screen.queryByText("Save equipment")).toBeNull());
  const [item] = LATEST_EDITION.checklist;
  await tap(`${item.title}: Defect`);
  await fireEventAsync.press(await see(item.defects[0].text));
  await fill(/^Note/, "Seen at the gate");
  return core;
}

/** Reports the sizes that a phone would: 56 for each row, in a view of this height. */
async function layOutStop(viewHeight) {
  const layout = (height) => ({ nativeEvent: { layout: { height } } });
  const view = screen.UNSAFE_getByType(ChecklistScreen).findByType(ScrollView);
  await act(async () => {
    view.props.onLayout(layout(viewHeight));
    for (const row of screen.getAllByTestId("row")) row.props.onLayout(layout(56));
  });
  return view;
}

async function finishAndSign() {
  await tap("Save defect");
  while (!screen.queryByLabelText("Signature pad")) {
    await layOutStop(700);
    await tap(/^(Mark \d+|Next: )/);
  }
  const pad = screen.getByLabelText("Signature pad");
  await fireEventAsync(pad, "layout", { nativeEvent: { layout: { width: 320, height: 170 } } });
  const { gesture } = screen.UNSAFE_getByType(SignaturePad).findByType(GestureDetector).props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, x: 20, y: 90 },
      { state: State.ACTIVE, x: 20, y: 90 },
      { x: 90, y: 30 },
      { x: 200, y: 120 },
      { state: State.END, x: 200, y: 120 },
    ]),
  );
  await tap("Submit");
  await see("Signed and locked");
}

test("a driver signs in, inspects with a defect photo, and shows and shares the report", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  phone.picks = [await makeJpeg({ width: 2000, height: 1500, orientation: 6 })];
  await tap("Take photo");
  await see("Photos (1 of 5)");
  await tap("Photo 1 of 1");
  const stage = screen.UNSAFE_getByType(PhotoViewer).find((node) => node.props.onLayout);
  await fireEventAsync(stage, "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
  await waitFor(() => screen.UNSAFE_getByType(device.Zoomable));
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
