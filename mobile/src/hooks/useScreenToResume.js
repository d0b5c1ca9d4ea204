import { useCore } from "../context/CoreContext.js";

/** A function that names the screen of the draft that was open when the app last ran, if any. */
export function useScreenToResume() {
  const { drafts } = useCore();
  return () =>
    (drafts.get("road")?.open && "RoadDefect") || (drafts.get("inspection")?.open && "Checklist");
}
