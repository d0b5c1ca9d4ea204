// Who may do what. A route, menu or button asks for a verb, never for a role.

const SHOP = ["readInspections", "manageDefects", "manageVehicles"];

const VERBS = {
  driver: ["drive"],
  shop: SHOP,
  full: [...SHOP, "manageUsers", "readHours", "audit", "changeSettings"],
};

/** An admin's `access`. One who has none stored has full access. */
export const ACCESS_LABELS = { full: "Full", shop: "Shop" };

export const isVerb = (verb) => Object.values(VERBS).some((verbs) => verbs.includes(verb));

export const can = ({ role, access }, verb) =>
  VERBS[role === "admin" ? (access ?? "full") : "driver"].includes(verb);
