import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { asyncStorageRows } from "./asyncStorageRows.js";
import { spareFiles } from "./spareFiles.js";

export const keyValue = { ...asyncStorageRows(AsyncStorage, Platform.OS), spareFiles };
