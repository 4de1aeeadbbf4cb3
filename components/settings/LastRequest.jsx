import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useSignal from "../../contexts/useSignal.js";
import Row from "../common/Row.jsx";
import Section from "../common/Section.jsx";
import Text from "../common/Text.jsx";

/** Every field of every item, whatever they are, so that this cannot show less than was sent. */
export default function LastRequest() {
  const { t } = useTranslation("settings");
  const format = useFormat();
  const request = useSignal(useCollection().screenshots.sorting.lastRequest);

  return (
    <Section title={t("lastRequest.title")} note={t("lastRequest.note")}>
      <Row
        icon="tray-arrow-up"
        label={
          request ? t("lastRequest.texts", { count: request.items.length }) : t("lastRequest.none")
        }
        detail={request && format.dateTime(request.sentAt)}
      />
      {request?.items.map((item) => (
        <View key={item.id} style={styles.item}>
          {Object.entries(item).map(([field, value]) => (
            <Text key={field} variant="small" selectable>
              <Text variant="small" strong color="accent">{`${field}: `}</Text>
              {value}
            </Text>
          ))}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: {
    marginHorizontal: space.m,
    marginBottom: space.s,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.page
  }
});
