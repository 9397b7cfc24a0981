import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";
import { Camera, CameraType } from "react-native-camera-kit";
import useCameraPermission from "./useCameraPermission";

const BARCODE_TYPES = ["qr", "code-128"];
const SCAN_INTERVAL_MS = 1000;

const ScannerCamera = ({ onScan, onPermissionDenied }) => {
  const cameraRef = useRef(null);
  const { canMountCamera, isDenied } = useCameraPermission(cameraRef);
  const reportDenial = useEffectEvent(onPermissionDenied);

  useEffect(() => {
    if (isDenied) {
      reportDenial();
    }
  }, [isDenied]);

  if (!canMountCamera) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={BARCODE_TYPES}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default ScannerCamera;
