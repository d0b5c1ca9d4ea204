import { useKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";

/** Keeps the screen on while its component is shown. A browser may refuse, and so hold no lock to release. */
export const useScreenAwake = () => useKeepAwake(undefined, { suppressDeactivateWarnings: true });

/** Long enough to notice on the seat beside the driver. iOS has one length, whatever is asked. */
export const buzz = () => Vibration.vibrate(1200);
