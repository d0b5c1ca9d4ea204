import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { sampleInspection } from "@tih/rules/samples";
import { Vibration } from "react-native";
import { request } from "../../src/api/request.js";
import {
  fill,
  finishAndSign,
  launch,
  layOutStop,
  see,
  settled,
  signInAs,
  tap,
} from "./support/app.js";
import { phone } from "./support/phone.js";
import { withRealServer } from "./support/realServer.js";

const newFleet = withRealServer();

afterEach(() => jest.restoreAllMocks());

/** A touch as React Native reports it. */
function touchAt(timeStamp, pageY) {
  const nativeEvent = { pageX: 200, pageY, timestamp: timeStamp };
  return { timeStamp, nativeEvent };
}

/** A fleet whose truck has an open defect of its horn. */
async function fleetWithOpenDefect() {
  const fleet = await newFleet();
  const { server, ...data } = fleet.signIn;
  const { accessToken } = await request(server, { method: "post", url: "/auth/login", data });
  const [truck] = (await fleet.asAdmin({ url: "/vehicles" })).items;
  const defects = [{ itemCode: 8, defectId: "16-minor-a" }];
  const earlier = sampleInspection({ vehicleId: truck.id, defects });
  await request(server, { method: "post", url: "/inspections", data: earlier, token: accessToken });
  return { ...fleet, openId: earlier.defects[0].id };
}

test("with no signal: equipment, unseen rows, an open defect, a double tap and the air-brake test", async () => {
  const fleet = await fleetWithOpenDefect();
  const core = launch();
  await signInAs(fleet.signIn);
  await see(/Truck 101/);
  await settled(core);
  phone.hasNoSignal = true;
  await tap("Start Inspection");
  await fill("Odometer (km)", "412,330");
  await tap("Begin walk-around");
  await tap(/^Tractor/);
  await tap("Save equipment");
  await waitFor(() => expect(screen.queryByText("Save equipment")).toBeNull());

  const view = await layOutStop(8 * 56);
  await see("Scroll to 2 more items");
  await act(async () => view.props.onScroll({ nativeEvent: { contentOffset: { y: 2 * 56 } } }));
  await tap(/^Mark 8 OK/);
  await see("Answer the open defect");
  await tap(/^Still there: /);
  await fireEventAsync.press(await see("Next: Front"), touchAt(1000, 800));
  await layOutStop(700);
  await fireEventAsync.press(await see("Mark 3 OK"), touchAt(1300, 810));
  expect(core.drafts.get("inspection").section).toBe(1);
  await fireEventAsync.press(await see("Mark 3 OK"), touchAt(1400, 810));
  await see(/^Stop 3 of 7/);

  await tap(/^Stop 5 Rear/);
  await tap("Dangerous goods: Not carried");
  await tap(/^Stop 7 Brakes/);
  await see(/Hydraulic brakes, Electric brakes/);
  await tap(/^Air-brake test/);
  await fill("Warning came on at (psi)", "60");
  await tap("Next step");
  await tap("Next step");
  await fill("At the start (psi)", "100");
  await tap("Start timer");
  expect(phone.awakeTags.size).toBe(1);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + 60_000);
  await see("0:00");
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await fill("After 1 minute (psi)", "96");
  await tap("Record the defect");
  await see("Air is lost faster than the prescribed limit");
  expect(phone.awakeTags.size).toBe(0);
  await finishAndSign();

  phone.hasNoSignal = false;
  await settled(core);
  const [report] = (await fleet.asAdmin({ url: "/inspections" })).items;
  expect(report).toMatchObject({
    airTest: { warningPsi: 60, lossPsi: 4, trailers: 0 },
    defects: [{ continuesDefectId: fleet.openId }, { defectId: "1-major-b" }],
  });
});
