import { once } from "node:events";
import http from "node:http";

/** Another address for a test server, behind the same faults. It answers while `isLive`. */
export async function addAddress({ faults, app }) {
  const listener = http.createServer({ keepAliveTimeout: 72_000 }, (request, response) =>
    address.isLive
      ? faults.intercept(request, response, () => app.routing(request, response))
      : request.socket.destroy(),
  );
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const address = {
    url: `http://127.0.0.1:${listener.address().port}`,
    isLive: true,
    close() {
      listener.close();
      listener.closeAllConnections();
    },
  };
  return address;
}
