import { arrivalWords } from "@tih/rules";
import { Notice } from "../ui/Notice.js";

export function ArrivalNotice({ record }) {
  const words = arrivalWords(record);
  return words ? <Notice tone="caution" text={words} /> : null;
}
