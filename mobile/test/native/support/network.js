import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import http from "node:http";

// The native end of React Native's XMLHttpRequest, over Node's HTTP. With it axios takes the same
// path as on a phone: React Native's own XMLHttpRequest, FormData, Blob and FileReader.

const events = new EventEmitter().setMaxListeners(0);
const blobs = new Map();
let lastId = 0;

const isAndroid = () => require("react-native").Platform.OS === "android";

function encode(body, headers) {
  if (!body?.formData) return body?.string;
  // Android builds the body from this header, and throws if it names anything but multipart.
  const type = headers["content-type"] ?? "multipart/form-data";
  if (isAndroid() && !type.startsWith("multipart/")) throw new Error(`multipart != ${type}`);
  const { File } = require("expo-file-system");
  const boundary = randomUUID();
  headers["content-type"] = `multipart/form-data; boundary=${boundary}`;
  const parts = body.formData.flatMap((part) => [
    `--${boundary}\r\n`,
    ...Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`),
    "\r\n",
    part.uri ? new File(part.uri).bytesSync() : part.string,
    "\r\n",
  ]);
  return Buffer.concat([...parts, `--${boundary}--\r\n`].map((part) => Buffer.from(part)));
}

function toBlob(bytes, type) {
  const blobId = randomUUID();
  blobs.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length, ...(!isAndroid() && { type }) };
}

export const networking = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  sendRequest(method, _name, url, given, data, responseType, _incremental, _timeout, onStart) {
    const convert = require("react-native/Libraries/Network/convertRequestBody").default;
    const id = (lastId += 1);
    const emit = (name, ...details) => events.emit(name, [id, ...details]);
    const headers = { ...given };
    const body = encode(convert(data), headers);
    onStart(id);
    if (require("./phone.js").phone.hasNoSignal) {
      return void setImmediate(emit, "didCompleteNetworkResponse", "Unable to resolve host", false);
    }
    const request = http.request(url, { method, headers, agent: false }, async (response) => {
      emit("didReceiveNetworkResponse", response.statusCode, response.headers, url);
      const bytes = Buffer.concat(await response.toArray());
      const type = response.headers["content-type"];
      emit("didReceiveNetworkData", responseType === "blob" ? toBlob(bytes, type) : `${bytes}`);
      emit("didCompleteNetworkResponse", null, false);
    });
    request.on("error", (error) => emit("didCompleteNetworkResponse", error.message, false));
    request.end(body);
  },
};

export const fileReader = {
  async readAsDataURL({ blobId, offset, size, type }) {
    const base64 = blobs.get(blobId).toString("base64", offset, offset + size);
    return `data:${type || "application/octet-stream"};base64,${base64}`;
  },
};

export function installNetwork() {
  const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
  Object.assign(globalThis, {
    XMLHttpRequest: require("react-native/Libraries/Network/XMLHttpRequest").default,
    FormData: installFormDataPatch(require("react-native/Libraries/Network/FormData").default),
    Blob: require("react-native/Libraries/Blob/Blob").default,
    FileReader: require("react-native/Libraries/Blob/FileReader").default,
  });
}
