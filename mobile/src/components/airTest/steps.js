import { AIR_TEST, MOST_TEST_SECONDS, parseAirLoss, parsePsi } from "@tih/rules";
import { useState } from "react";
import { useStopwatch } from "../../hooks/useStopwatch.js";
import { TextField } from "../form/TextField.js";
import { Button } from "../ui/Button.js";
import { Fill, Row } from "../ui/Row.js";
import { StepScreen } from "./StepScreen.js";
import { Timer } from "./Timer.js";

const GAUGE = { inputMode: "decimal", autoComplete: "off", placeholder: "Optional" };
const START = { label: "Start timer", icon: "play" };

function LowAirWarning({ step }) {
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState(false);
  const { value, problem } = parsePsi(typed);
  return (
    <StepScreen
      step={step}
      instructions={[
        "Chock the wheels. With the key on, have over 90 psi in the tanks.",
        "Press and release the brake pedal until the warning comes on.",
        "Read the gauge.",
      ]}
      value={value}
      onNext={() => (problem ? setTried(true) : step.onDone(value))}
    >
      <TextField
        {...GAUGE}
        label="Warning came on at (psi)"
        value={typed}
        error={tried && problem}
        onChange={setTyped}
      />
      <Button
        label="It did not come on"
        look="outline"
        tone="neutral"
        onPress={() => step.onDone(0)}
      />
    </StepScreen>
  );
}

function BuildUp({ step }) {
  const { timerSeconds, isPast } = AIR_TEST.buildUpSeconds;
  const watch = useStopwatch(timerSeconds);
  // Once the two minutes are up there is a result, though the gauge may never reach 100.
  const hasResult = watch.state === "stopped" || isPast(watch.seconds);
  const value = hasResult ? Math.min(watch.seconds, MOST_TEST_SECONDS) : undefined;
  const actions = {
    ready: { ...START, onPress: watch.start },
    running: { label: "At 100 psi", icon: "stop", onPress: watch.stop },
  };
  return (
    <StepScreen
      step={step}
      instructions={[
        "Pump the pressure down to 80 psi.",
        "Run the engine at 600 to 900 rpm.",
        "Start the timer at 85 psi, and stop it at 100.",
      ]}
      value={value}
      action={actions[watch.state]}
      onNext={() => step.onDone(value)}
      timer={<Timer watch={watch} seconds={watch.seconds} isPast={isPast(watch.seconds)} />}
    />
  );
}

function AirLoss({ step }) {
  const { timerSeconds } = AIR_TEST.lossPsi;
  const watch = useStopwatch(timerSeconds, { stopsAtAlarm: true });
  const [typed, setTyped] = useState({ start: "", end: "" });
  const [tried, setTried] = useState(false);
  const { value, field, problem } = parseAirLoss(typed);
  const gauge = (name, label) => (
    <Fill style={{ flexBasis: 130, flexGrow: 1 }}>
      <TextField
        {...GAUGE}
        label={label}
        value={typed[name]}
        error={tried && field === name && problem}
        onChange={(text) => setTyped((last) => ({ ...last, [name]: text }))}
      />
    </Fill>
  );
  const actions = {
    ready: { ...START, onPress: watch.start },
    running: { label: "Keep the pedal down", disabled: true },
  };
  return (
    <StepScreen
      step={step}
      // Once the minute has begun, the gauge boxes need the room.
      instructions={
        watch.state === "ready" && [
          "With full pressure and the wheels chocked, release the spring brakes and stop the engine.",
          "Hold the pedal fully down. When the needle settles, read the gauge and start the timer.",
          "Read the gauge again when the minute is up.",
        ]
      }
      value={value}
      action={value === undefined && actions[watch.state]}
      onNext={() => (problem ? setTried(true) : step.onDone(value))}
      timer={<Timer watch={watch} seconds={timerSeconds - watch.seconds} />}
    >
      <Row wrap style={{ alignItems: "flex-start" }}>
        {gauge("start", "At the start (psi)")}
        {gauge("end", "After 1 minute (psi)")}
      </Row>
    </StepScreen>
  );
}

/** Each step of the air-brake test, by the name of its reading. */
export const AIR_TEST_STEPS = {
  warningPsi: LowAirWarning,
  buildUpSeconds: BuildUp,
  lossPsi: AirLoss,
};
