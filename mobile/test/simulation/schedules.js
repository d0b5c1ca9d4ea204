import * as fc from "fast-check";

const count = (max, min = 0) => fc.integer({ min, max });
const step = (weight, name, fields) => ({
  weight,
  // With `hurry`, the next step starts while this one's requests are still under way.
  arbitrary: fc.record({ name: fc.constant(name), hurry: fc.boolean(), ...fields }, PLAIN),
});
const PLAIN = { noNullPrototype: true };

const defect = fc.record({ photos: count(2), stillThere: fc.boolean() }, PLAIN);
// Rows of about 1,024 characters are where iOS changes its way of storing them.
const noteLength = count(400);

const anyStep = fc.oneof(
  step(5, "inspect", { defects: fc.array(defect, { maxLength: 2 }), resume: fc.boolean() }),
  step(3, "roadDefect", { defect }),
  step(4, "dutyEvent", { corrects: fc.boolean(), noteLength }),
  step(3, "punch"),
  step(1, "certify"),
  step(5, "network", {
    fault: fc.constantFrom("dropRequest", "dropReply", "dropReply", "fail", "loginPage"),
    method: fc.constantFrom("POST", undefined),
    times: fc.constantFrom(1, 2, 5, 50),
  }),
  step(1, "networkBack"),
  step(5, "killAtWrite", { after: count(30) }),
  step(2, "restart"),
  step(3, "fillStorage", { after: count(30), lasting: fc.constantFrom(1, 2, 3, 8, 30) }),
  step(2, "expireTokens"),
  step(3, "changeUser", { driver: count(1) }),
  step(2, "sync"),
  step(2, "wait", { seconds: fc.constantFrom(5, 30, 120) }),
);

export const schedules = fc.record(
  {
    platform: fc.constantFrom("android", "ios"),
    // Records signed 40 days ago are pruned by the first download after they are sent.
    daysAgo: fc.constantFrom(0, 0, 40),
    steps: fc.array(anyStep, { minLength: 6, maxLength: 24, size: "max" }),
  },
  PLAIN,
);
