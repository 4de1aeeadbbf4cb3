import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { useChoose } from "../../contexts/DialogContext.js";
import useAction from "../../contexts/useAction.js";
import FooterAction from "../common/FooterAction.jsx";
import GlyphButton from "../common/GlyphButton.jsx";

const FOOTER_ROOM = 4;
const applies = (action, getIds) => action.appliesTo?.(getIds()) ?? true;

/**
 * Buttons for the first four actions, a menu button for the rest, icons for those that have a
 * shortcut, and the actions' own elements.
 */
export default function useActionBar(actions, { getIds, isEmpty, color, onDone }) {
  const { t } = useTranslation("library");
  const choose = useChoose();
  const others = actions.slice(FOOTER_ROOM);

  const [run, isRunning] = useAction(async (action, ids) => {
    if ((await action.run(ids)) === true) onDone?.();
  });
  const isOff = isEmpty || isRunning;

  async function offerOthers() {
    const ids = getIds();
    const key = await choose({
      title: t("moreActions"),
      options: others
        .filter((action) => applies(action, () => ids))
        .map(({ key, label, icon }) => ({ value: key, label, icon }))
    });
    const action = others.find((each) => each.key === key);
    if (action) run(action, ids);
  }

  const draw = (Face, action) => (
    <Face
      key={action.key}
      icon={action.icon}
      label={action.label}
      color={color}
      disabled={isOff || !applies(action, getIds)}
      onPress={() => run(action, getIds())}
    />
  );

  return {
    isRunning,
    buttons: actions.slice(0, FOOTER_ROOM).map((action) => draw(FooterAction, action)),
    shortcuts: others
      .filter((action) => action.hasShortcut)
      .map((action) => draw(GlyphButton, action)),
    menuButton: others.length > 0 && (
      <GlyphButton
        icon="dots-vertical"
        label={t("moreActions")}
        color={color}
        disabled={isOff}
        onPress={offerOthers}
      />
    ),
    elements: actions.map(({ key, element }) => <Fragment key={key}>{element}</Fragment>)
  };
}
