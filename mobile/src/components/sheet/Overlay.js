import { createContext, useContext, useEffect, useState } from "react";
import { Modal } from "react-native";

const CoverContext = createContext(null);

/** A modal over the whole screen. While another opens inside it, a browser's screen reader skips it. */
export function Overlay({ label, onClose, children, ...modal }) {
  const [covered, setCovered] = useState(false);
  const coverParent = useContext(CoverContext);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      inert={covered}
      onRequestClose={onClose}
      {...modal}
    >
      <CoverContext.Provider value={setCovered}>{children}</CoverContext.Provider>
    </Modal>
  );
}
