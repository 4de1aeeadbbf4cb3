import { useQuestions } from "../../contexts/DialogContext.js";
import useSignal from "../../contexts/useSignal.js";
import Dialog from "../common/Dialog.jsx";
import Icon from "../common/Icon.jsx";
import Row from "../common/Row.jsx";
import Sheet from "../common/Sheet.jsx";

/** Draws what `useConfirm` and `useChoose` ask. */
export default function QuestionHost() {
  const { waiting, answer, markClosed } = useQuestions();
  const [question] = useSignal(waiting);
  if (!question) return null;

  const { id, kind, wording, isOpen, value: refusal } = question;
  const overlay = {
    visible: isOpen,
    onClose: () => answer(refusal),
    onClosed: () => markClosed(id)
  };
  if (kind === "confirm") {
    return <Dialog key={id} {...wording} {...overlay} onConfirm={() => answer(true)} />;
  }

  const { title, options, selected } = wording;
  return (
    <Sheet key={id} title={title} {...overlay}>
      {options.map(({ value, ...row }) => (
        <Row
          key={value}
          end={value === selected ? <Icon name="check" color="accent" /> : null}
          onPress={() => answer(value)}
          {...(selected !== undefined && { role: "radio", "aria-checked": value === selected })}
          {...row}
        />
      ))}
    </Sheet>
  );
}
