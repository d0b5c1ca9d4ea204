import { RECORD_KINDS } from "./kinds.js";

export { arrivalWords, clockErrorWords, isClockWrong } from "./arrival.js";
export { FLEET_LISTS, replaceRows } from "./fleetLists.js";
export { RECORD_KINDS };

/** The most ids that one `POST /sync/missing` may name. */
export const IDS_PER_QUESTION = 1000;

/** The kinds that have this field, as `[name, kind]` pairs. */
export const kindsWith = (field) => Object.entries(RECORD_KINDS).filter(([, kind]) => kind[field]);

// These take a record as the phone holds it: `entity` names its kind, and `payload` is its body.

export const timeOf = ({ entity, payload }) => RECORD_KINDS[entity].time(payload);

export const labelOf = ({ entity, payload }) => RECORD_KINDS[entity].label(payload);

export const localIdOf = ({ entity, payload }) =>
  RECORD_KINDS[entity].localId?.(payload) ?? payload.id;

export const parentsOf = ({ entity, payload }) => RECORD_KINDS[entity].parents?.(payload) ?? [];

export const defectsOf = ({ entity, payload }) => RECORD_KINDS[entity].defects?.(payload) ?? [];

export const photosOf = ({ entity, payload }) => RECORD_KINDS[entity].photos?.of(payload) ?? [];

export function requestFor({ entity, payload }) {
  const { method = "post", route, params, body } = RECORD_KINDS[entity];
  const url = route.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params(payload)[name]));
  return { method, url, data: body?.(payload) ?? payload };
}
