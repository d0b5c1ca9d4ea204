import * as z from "zod";
import { AIR_TEST, MOST_GAUGE_PSI, MOST_TEST_SECONDS } from "../inspection/airTest.js";
import { LIMITS } from "../limits.js";

const IN_PSI = `A gauge reading must be a number from 0 to ${MOST_GAUGE_PSI} psi.`;
const psi = z.number(IN_PSI).min(0, IN_PSI).max(MOST_GAUGE_PSI, IN_PSI);

export const airTestSchema = z
  .object({
    warningPsi: psi,
    buildUpSeconds: z.int().min(0).max(MOST_TEST_SECONDS),
    lossPsi: psi,
    trailers: z.int().min(0).max(LIMITS.trailers),
  })
  .partial()
  .refine(
    (airTest) => Object.keys(AIR_TEST).some((name) => airTest[name] !== undefined),
    "An air-brake test needs at least one reading. Leave it out if there is none.",
  );
