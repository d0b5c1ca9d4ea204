import { AppState, Linking, Platform } from "react-native";
import { composeText, repeat } from "../../src/device/index.js";

test("a text goes to the number without its extension, in each platform's form", async () => {
  await composeText("+1 (416) 555-0142 ext. 7", "Tire & rim?");
  const separator = { android: "?", ios: "&" }[Platform.OS];
  expect(Linking.openURL).toHaveBeenCalledWith(
    `sms:+14165550142${separator}body=Tire%20%26%20rim%3F`,
  );
});

test("checks are made while the app is in front, until they are stopped", () => {
  jest.useFakeTimers();
  const check = jest.fn();
  const stop = repeat(1000, check);
  for (const state of ["active", "background", "active"]) {
    AppState.currentState = state;
    jest.advanceTimersByTime(1000);
  }
  stop();
  jest.advanceTimersByTime(1000);
  jest.useRealTimers();
  expect(check).toHaveBeenCalledTimes(2);
});
