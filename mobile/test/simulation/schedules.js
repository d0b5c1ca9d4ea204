import * as fc from "fast-check";

const PLAIN = { noNullPrototype: true };

const count = (max, min = 0) => fc.integer({ min, max });
const defect = fc.record(
  { photos: count(2), stillThere: fc.boolean(), minor: fc.boolean() },
  PLAIN,
);
// Rows of about 1,024 characters are where iOS changes its way of storing them.
const noteLength = count(400);
const mends = fc.constantFrom("nothing", "corrects", "withdraws");
const truck = count(1);

/** Each step's weight and fields. */
const STEPS = {
  inspect: [6, { truck, defects: fc.array(defect, { maxLength: 2 }), resume: fc.boolean() }],
  roadDefect: [3, { defect }],
  dutyEvent: [3, { mends, noteLength }],
  punch: [3, { mends }],
  certify: [1],
  priorHours: [1],
  equipment: [1, { truck }],
  takeOver: [3],
  actOnDefect: [3, { kind: fc.constantFrom("waiting", "repaired", "reopened"), photos: count(1) }],
  noteException: [1],
  askForDeletion: [1],

  network: [
    5,
    {
      fault: fc.constantFrom("dropRequest", "dropReply", "dropReply", "fail", "loginPage"),
      hits: fc.constantFrom("uploads", "posts", "all"),
      times: fc.constantFrom(1, 2, 5, 50),
    },
  ],
  networkBack: [2],
  killAtWrite: [5, { after: count(30) }],
  restart: [2],
  fillStorage: [3, { after: count(30), lasting: fc.constantFrom(1, 2, 3, 8, 30) }],
  expireTokens: [2],
  changeUser: [7, { person: count(3), signsOut: fc.boolean() }],
  sync: [3],
  wait: [2, { seconds: fc.constantFrom(5, 30, 120) }],

  deactivate: [1],
  backUp: [1],
  restore: [2, { byHand: fc.boolean(), addsAgain: fc.boolean() }],
  setClock: [2, { hours: fc.constantFrom(0, -3, 3, -26_000, 26_000) }],
  monthPasses: [1],
  move: [1],
};

export const STEP_NAMES = Object.keys(STEPS);

function anyOf(names) {
  const steps = names.map((name) => {
    const [weight, fields] = STEPS[name];
    // With `hurry`, the next step starts while this one's requests are still under way.
    const step = { name: fc.constant(name), hurry: fc.boolean(), ...fields };
    return { weight, arbitrary: fc.record(step, PLAIN) };
  });
  return fc.oneof(...steps);
}

/** Schedules of these steps. */
export const schedulesOf = (names) =>
  fc.record(
    {
      platform: fc.constantFrom("android", "ios"),
      firstPerson: count(3),
      steps: fc.array(anyOf(names), { minLength: 6, maxLength: 24, size: "max" }),
    },
    PLAIN,
  );
