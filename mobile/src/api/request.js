import axios from "axios";
import { ApiError } from "./ApiError.js";

const TIMEOUT_MS = 20_000;
const ACCOUNT_CODES = ["deactivated", "password_change_required"];

function retryAfterMs(header) {
  if (!header) return undefined;
  return /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now() || 0;
}

function errorFor({ status, data, headers }, isOurs) {
  const { code, field, message = `The server answered ${status}.` } = isOurs ? data : {};
  const details = { status, code, field, retryAfterMs: retryAfterMs(headers["retry-after"]) };
  if (status >= 500 || [402, 408, 429].includes(status)) {
    return new ApiError("retry", message, details);
  }
  // A Wi-Fi login page can answer with any status. A proxy's 413 is the one refusal not ours.
  if (status < 400 || (!isOurs && status !== 413)) {
    return new ApiError("unreachable", "Something other than the server answered. Check Wi-Fi.");
  }
  const kind = status === 401 || ACCOUNT_CODES.includes(code) ? "account" : "refused";
  return new ApiError(kind, message, details);
}

/**
 * One call to the server. Resolves to the reply's body or rejects with an ApiError.
 * With `acceptStored`, 409 "already stored" is a success. `isAnswer(body)` tells the server's reply
 * from the JSON of whatever else may answer in its place.
 */
export async function request(server, call) {
  const { token, acceptStored, isAnswer = () => true, headers, ...options } = call;
  let response;
  try {
    response = await axios.request({
      baseURL: server,
      timeout: TIMEOUT_MS,
      maxRedirects: 0,
      validateStatus: null,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      ...options,
    });
  } catch (cause) {
    throw new ApiError("unreachable", "No connection to the server.", { cause });
  }
  const { status, data } = response;
  const type = response.headers["content-type"] ?? "";
  const isJson = type.startsWith("application/json") && typeof data === "object" && data !== null;
  const wantsImage = options.responseType === "blob";
  const isExpected = wantsImage ? type.startsWith("image/") : isJson;
  const wasStored = acceptStored && status === 409 && data?.code === "already_stored";
  if ((status === 204 || (status < 300 && isExpected) || wasStored) && isAnswer(data)) return data;
  // The server's errors all have a code, but it cannot be read out of a blob.
  throw errorFor(response, isJson && !wasStored && (wantsImage || Boolean(data.code)));
}
