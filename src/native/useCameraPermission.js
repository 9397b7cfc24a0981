import { useEffect, useState } from "react";
import { AppState, PermissionsAndroid, Platform } from "react-native";

const requestAndroidPermission = (setPermission) => {
  PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA).then(
    (result) => setPermission(result === PermissionsAndroid.RESULTS.GRANTED ? "granted" : "denied"),
    () => setPermission("denied"),
  );
};

const observeIosPermission = (cameraRef, setPermission) => {
  const checkPermission = async () => {
    // The status is true, false, or -1 while the prompt is unanswered.
    const status = await cameraRef.current?.checkDeviceCameraAuthorizationStatus();
    if (status === false) {
      setPermission("denied");
    }
  };
  checkPermission();
  // Answering the prompt makes the app active again.
  const subscription = AppState.addEventListener("change", checkPermission);
  return () => subscription.remove();
};

/**
 * On Android the camera view stays black if it mounts before the permission is granted. On iOS the
 * mounted view shows the prompt itself, and `cameraRef` tells the answer.
 */
const useCameraPermission = (cameraRef) => {
  const [permission, setPermission] = useState("undetermined");

  useEffect(
    () =>
      Platform.OS === "android"
        ? requestAndroidPermission(setPermission)
        : observeIosPermission(cameraRef, setPermission),
    [cameraRef],
  );

  return {
    canMountCamera: Platform.OS === "ios" || permission === "granted",
    isDenied: permission === "denied",
  };
};

export default useCameraPermission;
