import { useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../constants/layout.js";
import Icon from "../common/Icon.jsx";
import Row from "../common/Row.jsx";
import Text from "../common/Text.jsx";

/** A row that opens to show its `text`. */
export default function Disclosure({ text, ...row }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        aria-expanded={isOpen}
        end={<Icon name={isOpen ? "chevron-up" : "chevron-down"} color="outline" />}
        onPress={() => setIsOpen(!isOpen)}
        {...row}
      />
      {isOpen && (
        <Text variant="small" color="secondText" style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.l, paddingBottom: space.m }
});
