import { fireEventAsync, screen } from "@testing-library/react-native";
import { sampleInspection } from "../../../rules/src/samples.js";
import { drawStroke, launch, see, settled, signInAs, tap } from "./support/app.js";
import { withRealServer } from "./support/realServer.js";

const newFleet = withRealServer();

test("a driver takes over an inspected truck, and shows both names at roadside", async () => {
  const { signIn, asAdmin } = await newFleet();
  await asAdmin({ method: "patch", url: "/fleet", data: { handOver: true } });
  const [truck] = (await asAdmin({ url: "/vehicles" })).items;
  const report = sampleInspection({ vehicleId: truck.id, driverName: "Sample Shunter" });
  await asAdmin({ method: "post", url: "/inspections", data: report });

  const core = launch();
  await signInAs(signIn);
  await tap(/Inspected by Sample Shunter/);
  const pad = await screen.findByLabelText("Signature pad");
  await fireEventAsync(pad, "layout", { nativeEvent: { layout: { width: 320, height: 170 } } });
  await drawStroke();
  await tap("Submit");
  await see(/^Report: 2\d h/);
  await tap("Roadside View");
  await see("Inspected by Sample Shunter, taken over by Sample Driver 1");

  await settled(core);
  const { countersignatures } = await asAdmin({ url: `/inspections/${report.id}` });
  expect(countersignatures.map(({ driverName }) => driverName)).toEqual(["Sample Driver 1"]);
});
