import { useEffect, useState } from "react";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { connectFirebase } from "@api/firebase";
import colors from "@assets/colors";
import ErrorBoundary from "@components/ErrorBoundary";
import ToastHost from "@components/ToastHost";
import AdaptersContext from "@context/AdaptersContext";
import Routes from "@navigation/Routes";
import { createAppStore } from "@redux/store";
import reportUncaughtErrors from "@utils/reportUncaughtErrors";

/**
 * @param {object} props
 * @param {import("@context/AdaptersContext").Adapters} props.adapters
 * @param {object} [props.emulators] Passed by the dev entry points only.
 */
const App = ({ adapters, firebaseConfig, emulators }) => {
  const [{ store, persistor }] = useState(() => {
    connectFirebase({ firebaseConfig, authPersistence: adapters.authPersistence, emulators });
    return createAppStore();
  });

  useEffect(() => reportUncaughtErrors(adapters.crashReporter), [adapters]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <AdaptersContext value={adapters}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <ErrorBoundary>
                  <Routes />
                </ErrorBoundary>
              </PersistGate>
            </Provider>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

export default App;
