import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import {
  call,
  DateTimeInput,
  finishLaunch,
  forgetSharedFiles,
  holdLaunchScreen,
  sharePdf,
  tick,
  watchConnection,
} from "../../src/device/index.js";
import { cachedFiles, phone, writeToCache } from "./support/phone.js";

test("a PDF is printed on letter paper and shared under its title, also a second time", async () => {
  await sharePdf("<p>First</p>", "Inspection Truck 1/2 2027-01-06");
  await sharePdf("<p>Second</p>", "Inspection Truck 1/2 2027-01-06");
  const margins = { top: 43, right: 43, bottom: 43, left: 43 };
  expect(phone.printed[0]).toEqual({ html: "<p>First</p>", width: 612, height: 792, margins });
  const { uri, text, mimeType } = phone.shared[1];
  expect(decodeURI(uri)).toMatch(/cache\/Inspection Truck 1 2 2027-01-06\.pdf$/);
  expect([text, mimeType]).toEqual(["%PDF <p>Second</p>", "application/pdf"]);
});

test("a shared PDF stays for its receiver, until the next share or start", async () => {
  const photo = writeToCache("A photo on its way to a defect", "jpg");
  await sharePdf("<p>First</p>", "Monday");
  await sharePdf("<p>Second</p>", "Tuesday");
  expect(cachedFiles().sort()).toEqual([photo, phone.shared[1].uri].sort());
  await forgetSharedFiles();
  expect(cachedFiles()).toEqual([photo]);
});

test("connection changes are reported, and no third party is asked", async () => {
  const fetched = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Not to be called"));
  const heard = jest.fn();
  const stop = watchConnection(heard);
  await waitFor(() => expect(heard).toHaveBeenLastCalledWith(true));
  const change = (isConnected) =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "cellular", isConnected });
  change(false);
  expect(heard).toHaveBeenLastCalledWith(false);
  change(null);
  expect(heard).toHaveBeenLastCalledWith(true);
  stop();
  change(false);
  expect(heard).toHaveBeenLastCalledWith(true);
  expect(fetched).not.toHaveBeenCalled();
});

test("a tap is felt, and a call pauses before an extension", async () => {
  await tick();
  await call("+1 (416) 555-0142 ext. 7");
  expect(phone.haptics).toEqual(["light"]);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+14165550142,7");
});

test("a call that is cancelled on iOS is no failure, and a device with no phone is one", async () => {
  const outcome = (canDial) => {
    Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
    Linking.canOpenURL.mockResolvedValue(canDial);
    return call("4165550142").catch((error) => error.message);
  };
  expect(await outcome(false)).toBe("Unable to open URL");
  expect(await outcome(true)).toBe(Platform.OS === "ios" ? undefined : "Unable to open URL");
});

test("the launch screen stays until the launch is finished", async () => {
  await holdLaunchScreen();
  await finishLaunch();
  expect(phone.splash).toEqual(["held", "hidden"]);
});

test.each([
  ["date", "2027-03-13", "2027-03-13T12:00Z", "2027-03-14T12:00Z", "2027-03-14"],
  ["time", "23:45", "2000-01-01T23:45Z", "2000-01-01T02:30Z", "02:30"],
])("the %s picker carries wall-clock text, in UTC", async (mode, value, shown, picked, text) => {
  const onChange = jest.fn();
  const input = () => (
    <DateTimeInput label="When" mode={mode} value={value} onChange={(it) => onChange(it)} />
  );
  render(input());
  fireEvent.press(screen.getByRole("button"));
  screen.rerender(input());

  const timestamp = Date.parse(picked);
  if (Platform.OS === "android") {
    // A second call would put the open dialog back to `value`.
    expect(phone.dialogs).toMatchObject([{ value: Date.parse(shown), timeZoneName: "UTC" }]);
    await act(async () =>
      phone.dialogs[0].choose({ action: `${mode}SetAction`, timestamp, utcOffset: 0 }),
    );
  } else {
    const wheels = screen.UNSAFE_getByType("RNDateTimePicker");
    expect(wheels.props).toMatchObject({ date: Date.parse(shown), timeZoneName: "UTC" });
    act(() => wheels.props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
  }
  expect(onChange.mock.calls).toEqual([[text]]);
});
