import { Suspense } from "react";
import { View } from "react-native";
import ScannerCamera from "./ScannerCamera";

/** Unmounting releases the camera. camera-kit loads its view with React.lazy, hence Suspense. */
const Scanner = ({ isActive, onScan, onPermissionDenied, style }) => (
  <View style={style}>
    {isActive && (
      <Suspense fallback={null}>
        <ScannerCamera onScan={onScan} onPermissionDenied={onPermissionDenied} />
      </Suspense>
    )}
  </View>
);

export default Scanner;
