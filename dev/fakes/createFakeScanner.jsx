import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

/** The component "scans" the text that is typed into it and submitted with Enter. */
export const createFakeScanner = () => {
  let permission = "granted";

  const FakeScanner = ({ isActive, onScan, onPermissionDenied, style }) => {
    const [code, setCode] = useState("");
    const reportPermissionDenied = useEffectEvent(onPermissionDenied);

    useEffect(() => {
      if (permission === "denied") {
        reportPermissionDenied();
      }
    }, []);

    const submitCode = () => {
      onScan(code);
      setCode("");
    };

    return (
      <View style={[styles.camera, style]}>
        <TextInput
          aria-label="Scanned code"
          placeholder="Type a code, press Enter"
          placeholderTextColor="#9AA6B8"
          editable={isActive}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          style={styles.input}
        />
      </View>
    );
  };

  return {
    Component: FakeScanner,
    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
  };
};

const styles = StyleSheet.create({
  camera: { alignItems: "center", justifyContent: "center", backgroundColor: "#10141C" },
  input: {
    width: 190,
    height: 44,
    color: "#F3F6FA",
    fontFamily: "Onest-Regular",
    fontSize: 13,
    textAlign: "center",
  },
});
