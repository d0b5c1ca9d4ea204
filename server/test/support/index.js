export { createClient } from "./client.js";
export { makeJpeg } from "./jpeg.js";
export { startServer } from "./server.js";
