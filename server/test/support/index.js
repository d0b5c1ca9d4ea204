export { createClient } from "./client.js";
export { PASSWORD } from "./fleet.js";
export { makeJpeg } from "./jpeg.js";
export { startServer } from "./server.js";
