import "./tailwind.css";
import "./src/locales";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import CrashBoundary from "./src/components/CrashBoundary";
import KeyboardRoot from "./src/components/KeyboardRoot";
import PhoneColumn from "./src/components/PhoneColumn";
import LiveProvider from "./src/contexts/LiveProvider";
import SessionProvider from "./src/contexts/SessionProvider";
import RootNavigator from "./src/navigation/RootNavigator";
import { persistor, store } from "./src/redux/store";

const App = () => (
  <GestureHandlerRootView style={{ flex: 1 }}>
    <SafeAreaProvider>
      <KeyboardRoot>
        <StatusBar style="dark" />
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <SessionProvider>
              <LiveProvider>
                <PhoneColumn>
                  <CrashBoundary>
                    <RootNavigator />
                  </CrashBoundary>
                </PhoneColumn>
              </LiveProvider>
            </SessionProvider>
          </PersistGate>
        </Provider>
      </KeyboardRoot>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
