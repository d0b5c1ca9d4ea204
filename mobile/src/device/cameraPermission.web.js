// The picker's own answer is always "granted" in a browser.
export const mayUseCamera = async () =>
  (await navigator.permissions.query({ name: "camera" })).state !== "denied";

// No page may open a browser's settings.
export const openCameraSettings = async () =>
  "Tap the icon beside the address, open the site's settings and allow the camera.";
