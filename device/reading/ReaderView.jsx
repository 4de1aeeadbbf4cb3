import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { READER_PAGE } from "./readerPage.js";

const SOURCE = { html: READER_PAGE };

export default function ReaderView({ onView, onMessage, onGone }) {
  const reportGone = () => onGone(new Error("The system stopped the WebView"));
  return (
    <View style={styles.unseen} aria-hidden>
      <WebView
        ref={onView}
        source={SOURCE}
        originWhitelist={["*"]}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={reportGone}
        onRenderProcessGone={reportGone}
        onContentProcessDidTerminate={reportGone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A view with no size, or outside the window, may have its page suspended.
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" }
});
