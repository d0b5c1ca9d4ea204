import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const CoreContext = createContext(null);

export const useCore = () => useContext(CoreContext);

/** A value from local storage. The component redraws only when the selected value changes. */
export const useLocal = (selector) => useStore(useCore().store, selector);
