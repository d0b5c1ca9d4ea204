import { timeoutManager } from "@tanstack/react-query";
import {
  act,
  configure,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { LATEST_EDITION } from "@tih/rules";
import { ScrollView } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { App } from "../../../src/App.js";
import { PhotoViewer } from "../../../src/components/defect/PhotoViewer.js";
import { StrokePad } from "../../../src/components/record/StrokePad.js";
import { Zoomable } from "../../../src/device/index.js";
import { launch as launchApp } from "../../../src/launch.js";
import { ChecklistScreen } from "../../../src/screens/driver/ChecklistScreen.js";

// The whole app, driven by what is on its screen.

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
export function expectNoBareText() {
  const children = screen.UNSAFE_queryAllByType("View").flatMap((view) => view.children);
  expect(children.filter((child) => typeof child === "string")).toEqual([]);
}

export async function see(text) {
  const [first] = await screen.findAllByText(text);
  expectNoBareText();
  return first;
}

const control = (name) => screen.findByRole(/button|checkbox|radio/, { name, disabled: false });
export const tap = async (name) => fireEventAsync.press(await control(name));
export const fill = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export function launch() {
  const launched = launchApp();
  render(<App {...launched} />);
  return launched.core;
}

export const settled = (core) => act(() => core.sync().then(core.store.save));

export async function signInAs({ email, password, server }) {
  await fill("E-mail", email);
  await fill("Password", password);
  await fill("Server", server);
  await tap("Sign in");
}

/** From a fresh install to the open sheet of a defect on the first item. */
export async function startDefect({ signIn }) {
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
export async function layOutStop(viewHeight) {
  const layout = (height) => ({ nativeEvent: { layout: { height } } });
  const view = screen.UNSAFE_getByType(ChecklistScreen).findByType(ScrollView);
  await act(async () => {
    view.props.onLayout(layout(viewHeight));
    for (const row of screen.getAllByTestId("row")) row.props.onLayout(layout(56));
  });
  return view;
}

/** Draws on the signature pad or the photo that is on screen. */
export function drawStroke() {
  const { gesture } = screen.UNSAFE_getByType(StrokePad).findByType(GestureDetector).props;
  return act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, x: 20, y: 90 },
      { state: State.ACTIVE, x: 20, y: 90 },
      { x: 90, y: 30 },
      { x: 200, y: 120 },
      { state: State.END, x: 200, y: 120 },
    ]),
  );
}

/** Opens a photo in the viewer, and gives it a phone's room. */
export async function openPhoto(name) {
  await tap(name);
  const stage = screen.UNSAFE_getByType(PhotoViewer).find((node) => node.props.onLayout);
  await fireEventAsync(stage, "layout", { nativeEvent: { layout: { width: 400, height: 700 } } });
  await waitFor(() => screen.UNSAFE_getByType(Zoomable));
}

export async function finishAndSign() {
  await tap("Save defect");
  while (!screen.queryByLabelText("Signature pad")) {
    await layOutStop(700);
    await tap(/^(Mark \d+|Next: )/);
  }
  const pad = screen.getByLabelText("Signature pad");
  await fireEventAsync(pad, "layout", { nativeEvent: { layout: { width: 320, height: 170 } } });
  // Or iOS could take the stroke for a swipe back.
  expect(screen.UNSAFE_getAllByType("RNSScreen").at(-1).props.gestureEnabled).toBe(false);
  await drawStroke();
  await tap("Submit");
  await see("Signed and locked");
}
