import { newVehicleSchema, vehicleChangeSchema } from "@tih/rules";
import { pageOfVehicles } from "../data/vehicles.js";
import { addVehicle, changeVehicle, getVehicle } from "../services/vehicles.js";
import { flag, idParams as params, listQuery, searchWords } from "./inputs.js";
import { page } from "./replies/common.js";
import { vehicle } from "./replies/vehicles.js";

export async function vehicleRoutes(app, { context }) {
  app.get(
    "/vehicles",
    {
      config: { access: "user" },
      schema: {
        summary: "The fleet's vehicles, by unit number",
        querystring: listQuery({ q: searchWords, active: flag }),
        replies: { 200: page(vehicle) },
      },
    },
    ({ caller, query }) => pageOfVehicles(context.db, caller.fleetId, query),
  );

  app.post(
    "/vehicles",
    {
      config: { access: "manageVehicles" },
      schema: { summary: "Add a vehicle", body: newVehicleSchema, replies: { 201: vehicle } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return addVehicle(context, caller.fleetId, body);
    },
  );

  app.get(
    "/vehicles/:id",
    {
      config: { access: "user" },
      schema: { summary: "One vehicle", params, replies: { 200: vehicle } },
    },
    ({ caller, params }) => getVehicle(context.db, caller.fleetId, params.id),
  );

  app.patch(
    "/vehicles/:id",
    {
      config: { access: "manageVehicles" },
      schema: {
        summary: "Edit or retire a vehicle",
        params,
        body: vehicleChangeSchema,
        replies: { 200: vehicle },
      },
    },
    ({ caller, params, body }) => changeVehicle(context, caller.fleetId, params.id, body),
  );
}
