import { startServer } from "../../../../server/test/support/index.js";

// The real server, in a process of its own because jest's modules are the phone's.
const server = await startServer();

process.on("message", async () => {
  const { driver, admin } = await server.createFleet({ drivers: 1, vehicles: 1 });
  const { email, password } = driver;
  process.send({
    signIn: { server: server.url, email, password },
    adminSignIn: { server: server.url, email: admin.email, password: admin.password },
    adminToken: admin.client.session.accessToken,
  });
});
process.on("disconnect", server.close);
process.send("ready");
