import { GestureHandlerRootView } from "react-native-gesture-handler";
import Shell from "../components/shell/Shell.jsx";
import { CollectionProvider } from "../contexts/CollectionContext.js";
import { DialogProvider } from "../contexts/DialogContext.js";
import LanguageProvider from "../contexts/LanguageProvider.js";
import { ToastProvider } from "../contexts/ToastContext.js";

export { default as ErrorBoundary } from "../components/shell/CrashScreen.jsx";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <CollectionProvider>
          <ToastProvider>
            <DialogProvider>
              <Shell />
            </DialogProvider>
          </ToastProvider>
        </CollectionProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
