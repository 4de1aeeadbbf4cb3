import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { fonts } from "../../constants/type.js";
import { useStage } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import QuestionHost from "./QuestionHost.jsx";
import Routes from "./Routes.jsx";
import StorageFailure from "./StorageFailure.jsx";
import ToastHost from "./ToastHost.jsx";

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.hand]: Caveat_700Bold,
  MaterialDesignIcons: iconFont
};

SplashScreen.preventAutoHideAsync();

/** Holds the splash until there is a screen to show. The router keeps a deep link meanwhile. */
export default function Shell() {
  const { services, presence } = useGallery();
  const stage = useStage();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = (hasFonts || Boolean(fontError)) && stage !== "opening";
  const ReaderHost = services.thoroughReader.Host;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <View
      onTouchStart={presence.noteGesture}
      onTouchMove={presence.noteGesture}
      style={styles.shell}
    >
      <StatusBar style="dark" />
      <ReaderHost />
      {isReady && (
        <>
          {stage === "failed" ? <StorageFailure /> : <Routes />}
          <ToastHost />
          <QuestionHost />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: colors.page }
});
