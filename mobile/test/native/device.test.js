import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { Image } from "expo-image";
import { AppState, Linking } from "react-native";
import { makeJpeg } from "../../../server/test/support/jpeg.js";
import { PhotoMarker } from "../../src/components/defect/PhotoMarker.js";
import { keyValue } from "../../src/device/index.js";
import { launch as launchWithNoScreen } from "../../src/launch.js";
import {
  drawStroke,
  finishAndSign,
  launch,
  openPhoto,
  see,
  settled,
  signInAs,
  startDefect,
  tap,
} from "./support/app.js";
import { cachedFiles, phone, relaunch, runBackgroundTask } from "./support/phone.js";
import { withRealServer } from "./support/realServer.js";

// The whole app against the device's parts: each when it works, is cancelled, and fails.

const newFleet = withRealServer();

function kill() {
  screen.unmount();
  relaunch();
}

/** Tells whatever still listens that the driver has left the app. */
function pocket() {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], index) => event === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => listening.forEach(([, listener]) => listener("background")));
}

test("the camera and the library, mark-up and delete, then printing and sharing", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  expect(screen.getByLabelText(/^Note/).props.scrollEnabled).toBe(false);

  for (const [count, button] of ["Take photo", "Library"].entries()) {
    phone.failures.picker = `${button} failed`;
    await tap(button);
    await see(`${button} failed`);
    phone.failures.picker = null;
    await tap(button);
    await waitFor(() => expect(screen.queryByText(/failed/)).toBeNull());
    await see(`Photos (${count} of 5)`);
    await waitFor(() => expect(core.drafts.get("inspection").pendingPhoto).toBeNull());
    phone.picks = [await makeJpeg({ seed: count })];
    await tap(button);
    await see(`Photos (${count + 1} of 5)`);
  }
  await waitFor(() => expect(cachedFiles()).toEqual([]));

  await openPhoto("Photo 2 of 2");
  await tap("Delete");
  await tap("Delete photo");
  await openPhoto("Photo 1 of 1");
  await tap("Mark up");
  const { onLoad } = screen.UNSAFE_getByType(PhotoMarker).findByType(Image).props;
  await act(async () => onLoad({ source: { width: 64, height: 48 } }));
  await drawStroke();
  await tap("Done");
  await fireEventAsync.press(await see("Close"));
  await finishAndSign();
  await settled(core);
  const { items } = await fleet.asAdmin({ url: "/defects" });
  const stroke = [
    [50, 225],
    [225, 75],
    [500, 300],
  ];
  expect(items[0].photoMarks).toEqual({
    [items[0].photoIds[0]]: { width: 1000, height: 750, strokes: [stroke] },
  });

  await tap("Done");
  await tap("Roadside View");
  for (const part of ["print", "share"]) {
    phone.failures = { [part]: `No ${part}` };
    await tap(/^Share as PDF/);
    await see(`That failed: No ${part}`);
  }
  // The share sheet says nothing of being cancelled, so the app can only be ready to share again.
  phone.failures = {};
  for (const times of [1, 2]) {
    await tap(/^Share as PDF/);
    await waitFor(() => expect(phone.shared).toHaveLength(times));
  }
  expect(screen.queryByText(/That failed/)).toBeNull();
  expect(phone.shared[0].text).toContain('d="M50 225L50 225L225 75L500 300"');
  await settled(core);
});

test("A4: with a secure store that cannot be written or read, the driver signs in and loses nothing", async () => {
  const warned = jest.spyOn(console, "warn").mockImplementation(() => {});
  const fleet = await newFleet();
  phone.failures.keychain = "Could not decrypt the value";
  await startDefect(fleet);
  phone.hasNoSignal = true;
  await finishAndSign();
  kill();

  const core = launch();
  await see(/Your saved sign-in could not be read/);
  await see("Roadside View");
  Object.assign(phone, { failures: {}, hasNoSignal: false });
  await signInAs(fleet.signIn);
  await see("Roadside View");
  await waitFor(async () =>
    expect((await fleet.asAdmin({ url: "/inspections" })).items).toHaveLength(1),
  );
  await settled(core);
  warned.mockRestore();
});

test("a record signed with no signal is sent from the pocket, by a start with no screen", async () => {
  const fleet = await newFleet();
  const core = await startDefect(fleet);
  await settled(core);
  await pocket();
  expect(phone.tasks.size).toBe(0);
  phone.hasNoSignal = true;
  await finishAndSign();
  await pocket();
  expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
  kill();

  phone.hasNoSignal = false;
  launchWithNoScreen();
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  expect((await fleet.asAdmin({ url: "/inspections" })).items).toHaveLength(1);
  expect(await keyValue.spareFiles.list()).toEqual([]);

  relaunch();
  const reopened = launch();
  await see("Roadside View");
  await pocket();
  expect(phone.tasks.size).toBe(0);
  await settled(reopened);
});

test("a record that waits outlives the deletion of AsyncStorage's database", async () => {
  const fleet = await newFleet();
  await startDefect(fleet);
  phone.picks = [await makeJpeg()];
  await tap("Take photo");
  await see("Photos (1 of 5)");
  phone.hasNoSignal = true;
  await finishAndSign();
  screen.unmount();
  phone.disk.rows.clear();
  relaunch();

  phone.hasNoSignal = false;
  const core = launch();
  await signInAs(fleet.signIn);
  await see("Roadside View");
  await settled(core);
  const { items } = await fleet.asAdmin({ url: "/defects" });
  expect(items[0].photoUris).toHaveLength(1);
});

test("Settings links to the privacy policy that the build names", async () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = "https://fleet.example.com/privacy";
  const core = launch();
  await signInAs((await newFleet()).signIn);
  await tap("Menu");
  await fireEventAsync.press(await see("Settings"));
  await fireEventAsync.press(await see("Privacy policy"));
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith("https://fleet.example.com/privacy"),
  );
  await settled(core);
});
