/**
 * The lists that every phone of a fleet holds, the same for each user. When a row changes, the
 * server sends again all the rows that share its `key`. `order` keeps the phone's copy sorted.
 */
export const FLEET_LISTS = {
  vehicles: { key: "id" },
  openDefects: { key: "id" },
};
