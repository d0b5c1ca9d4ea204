import axios, { isAxiosError } from "axios";
import { ApiError } from "./ApiError.js";

const SILENCE_MS = 20_000;
const ACCOUNT_CODES = ["deactivated", "password_change_required"];

function retryAfterMs(header) {
  if (!header) return undefined;
  return /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now() || 0;
}

function errorFor({ status, data, headers }, isOurs) {
  const {
    code,
    field,
    accountClosed,
    message = `The server answered ${status}.`,
  } = isOurs ? data : {};
  const details = {
    status,
    code,
    field,
    accountClosed,
    retryAfterMs: retryAfterMs(headers["retry-after"]),
  };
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

/** Gives up after `timeout` ms in which nothing moved, however long the whole takes. */
async function exchange({ timeout = SILENCE_MS, clock = globalThis, ...config }) {
  const aborter = new AbortController();
  let timer;
  let isOver = false;
  function waitAgain() {
    clock.clearTimeout(timer);
    if (!isOver) timer = clock.setTimeout(() => aborter.abort(), timeout);
  }
  waitAgain();
  try {
    return await axios.request({
      maxRedirects: 0,
      validateStatus: null,
      signal: aborter.signal,
      // A record and its receipt are a few packets, and watching them costs more than sending.
      ...(!config.data && { onDownloadProgress: waitAgain }),
      ...(config.data instanceof FormData && { onUploadProgress: waitAgain }),
      ...config,
    });
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    throw new ApiError("unreachable", "No connection to the server.", { cause });
  } finally {
    isOver = true;
    clock.clearTimeout(timer);
  }
}

/**
 * One call to the server. Resolves to the reply's body or rejects with an ApiError.
 * With `acceptStored`, 409 "already stored" is a success. `isAnswer(body)` tells the server's reply
 * from the JSON of whatever else may answer in its place. `wantedType` is that of a text file.
 */
export async function request(server, call) {
  const { token, acceptStored, isAnswer = () => true, wantedType, headers, ...options } = call;
  const response = await exchange({
    baseURL: server,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    ...options,
  });
  const { status, data } = response;
  const type = response.headers["content-type"] ?? "";
  const isJson = type.startsWith("application/json") && typeof data === "object" && data !== null;
  const wantsImage = options.responseType === "blob";
  const fileType = wantsImage ? "image/" : wantedType;
  const isExpected = fileType ? type.startsWith(fileType) : isJson;
  const wasStored = acceptStored && status === 409 && data?.code === "already_stored";
  if ((status === 204 || (status < 300 && isExpected) || wasStored) && isAnswer(data)) return data;
  // The server's errors all have a code, but it cannot be read out of a blob.
  throw errorFor(response, isJson && !wasStored && (wantsImage || Boolean(data.code)));
}
