import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import StreetMap from "./StreetMap";

/** The component draws a street map for any URL, and reports a load error while offline. */
export const createFakeWebView = () => {
  const requestedUrls = [];

  const FakeWebView = ({ url, onLoad, onError, style }) => {
    const reportResult = useEffectEvent(() =>
      window.navigator?.onLine === false ? onError() : onLoad(),
    );

    useEffect(() => {
      requestedUrls.push(url);
      reportResult();
    }, [url]);

    return (
      <View testID="web-view" style={[styles.container, style]}>
        <View style={StyleSheet.absoluteFill}>
          <StreetMap />
        </View>
      </View>
    );
  };

  return { Component: FakeWebView, requestedUrls };
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: "hidden" },
});
