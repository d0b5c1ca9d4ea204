import http from "node:http";
import { Writable } from "node:stream";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { fill, finishAndSign, launch, see, settled, signInAs, tap } from "./support/app.js";
import { withRealServer } from "./support/realServer.js";

const newFleet = withRealServer();

const loseSignal = () =>
  jest.spyOn(http, "request").mockImplementation(
    () =>
      new Writable({
        final: (fail) => fail(new Error("No signal")),
        write: (_bytes, _encoding, done) => done(),
      }),
  );

test("with no signal, a driver says what is fitted, reads miles, and taps a lamp and a wheel", async () => {
  const { signIn, asAdmin } = await newFleet();
  const core = launch();
  await signInAs(signIn);
  await see(/Truck 101/);
  await settled(core);
  const outage = loseSignal();

  await tap("Start Inspection");
  await tap("Miles");
  await fill("Odometer (mi)", "256210");
  await tap("Begin walk-around");
  await tap(/^Straight truck/);
  await tap("One axle more");
  await tap("Save equipment");
  await waitFor(() => expect(screen.queryByText("Save equipment")).toBeNull());

  await tap(/^Stop \d Rear/);
  await tap("Rear lamps: Defect");
  await tap("Truck 101, left rear turn signal");
  expect(screen.queryByText(/^A required lamp/)).toBeNull();
  await fireEventAsync.press(await see(/a rearmost turn signal lamp is out/));
  await tap("Save defect");
  await tap(/^Stop \d Left/);
  await tap("Left tires: Defect");
  await fireEventAsync.press(await see("Tire is flat"));
  await see("Tap the wheel");
  await tap("Truck 101, axle 3, left inner");
  await tap("Save defect");
  await tap(/^Stop \d Cab/);
  await tap("Horn: Defect");
  await fireEventAsync.press(await see(/^No horn/));
  await finishAndSign();
  await see(/Truck 101, axle 3, left inner/);
  await see("412,330 km (256,210 mi)");
  expect(screen.getAllByLabelText("Drawing: Truck 101, axle 3, left inner")).not.toEqual([]);

  outage.mockRestore();
  await settled(core);
  const { equipment } = await asAdmin({ url: "/sync/bootstrap" });
  expect(equipment).toMatchObject([
    { equipment: { body: "straight", axles: ["single", "dual", "dual"], odometerUnit: "mi" } },
  ]);
  const { items } = await asAdmin({ url: "/defects?severity=major" });
  expect(new Set(items.map((alert) => alert.position))).toEqual(
    new Set([
      { side: "left", lamp: "rear turn signal" },
      { side: "left", axle: 3, wheel: "inner" },
    ]),
  );
});
