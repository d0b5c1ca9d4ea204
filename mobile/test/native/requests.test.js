import { createClient, requestTokens } from "../../src/api/client.js";
import { withRealServer } from "./support/realServer.js";

const newFleet = withRealServer();

test("a photo download that meets 401 refreshes the token, though its error is a blob", async () => {
  const { server, ...credentials } = (await newFleet()).signIn;
  const { refreshToken } = await requestTokens(server, "/auth/login", credentials);
  const onTokens = jest.fn();
  const tokens = { accessToken: "lapsed", refreshToken };
  const client = createClient({ server, tokens, onTokens, onOutcome() {} });
  const id = "00000000-0000-4000-8000-000000000000";
  const download = client.request({ url: `/defects/${id}/photos/${id}`, responseType: "blob" });
  await expect(download).rejects.toMatchObject({ kind: "refused", status: 404 });
  expect(onTokens).toHaveBeenCalledTimes(1);
});
