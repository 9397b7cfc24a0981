import { useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView as NativeWebView } from "react-native-webview";
import colors from "@assets/colors";

// The library hands a URL outside this list to other apps without asking isAllowedRequest.
const ALL_ORIGINS = ["*"];

// The map widget links to intent:// and yandexmaps:// URLs, which a web view cannot load.
const isAllowedRequest = ({ url }) => url.startsWith("https://") || url === "about:blank";

const WebView = ({ url, onLoad, onError, style }) => {
  const hasHttpError = useRef(false);

  const handleHttpError = () => {
    hasHttpError.current = true;
    onError();
  };

  // An HTTP error page also finishes loading, after its onHttpError.
  const handleLoad = () => {
    if (!hasHttpError.current) {
      onLoad();
    }
    hasHttpError.current = false;
  };

  return (
    <NativeWebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      onLoad={handleLoad}
      onError={onError}
      onHttpError={handleHttpError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      nestedScrollEnabled
      containerStyle={style}
      style={styles.page}
    />
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
});

export default WebView;
