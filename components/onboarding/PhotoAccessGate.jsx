import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../constants/layout.js";
import Card from "../common/Card.jsx";
import MascotMessage from "../common/MascotMessage.jsx";
import LimitedAccessNotice from "./LimitedAccessNotice.jsx";
import usePhotoAccess from "./usePhotoAccess.js";

/** A body that needs the photos. With `showsLimited` it also says when only some are shared. */
export default function PhotoAccessGate({ showsLimited, children }) {
  const { t } = useTranslation("onboarding");
  const { access, openSettings, pickMore } = usePhotoAccess();

  if (access === "denied") {
    return (
      <ScrollView contentContainerStyle={styles.room}>
        <Card style={styles.card}>
          <MascotMessage
            mood="sleepy"
            title={t("denied.title")}
            message={t("denied.message")}
            action={{ label: t("denied.openSettings"), onPress: openSettings }}
          />
        </Card>
      </ScrollView>
    );
  }

  return (
    <>
      {showsLimited && access === "limited" && <LimitedAccessNotice onPickMore={pickMore} />}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: "center", padding: space.list },
  card: { paddingBottom: space.gutter }
});
