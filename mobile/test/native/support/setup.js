import { installNetwork } from "./network.js";
import { nativeDialog, nativeModules, resetPhone } from "./phone.js";

// React records a stack for each element that it makes, and jest's 100 frames make that slow.
Error.stackTraceLimit = 10;

// Each library's own JavaScript runs; only what is under it, in Kotlin or Swift, is replaced.
Object.assign(globalThis.expo.modules, nativeModules);

jest.mock(
  "@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage",
  () => require("./phone.js").nativeAsyncStorage,
);
jest.mock(
  "@react-native-community/netinfo/lib/commonjs/internal/nativeModule",
  () => require("./phone.js").nativeNetInfo,
);
jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  __esModule: true,
  default: require("./network.js").networking,
}));
jest.mock("react-native/Libraries/Blob/NativeFileReaderModule", () => ({
  __esModule: true,
  default: require("./network.js").fileReader,
}));
for (const dialog of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`,
    () => nativeDialog,
  );
}
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// What only draws has the libraries' own mocks.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

installNetwork();
beforeEach(resetPhone);
