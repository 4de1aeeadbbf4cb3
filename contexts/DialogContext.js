import { signal } from "@preact/signals-core";
import { createContext, use, useCallback, useEffect, useId, useState } from "react";

const DialogContext = createContext(null);

/** Questions show one at a time. Each is answered, then closes, and only then settles. */
function createQuestions() {
  const waiting = signal([]);
  let asked = 0;

  function answer(value) {
    const [shown, ...rest] = waiting.value;
    if (shown?.isOpen) waiting.value = [{ ...shown, isOpen: false, value }, ...rest];
  }

  function settle(isDone) {
    const done = waiting.value.filter(isDone);
    waiting.value = waiting.value.filter((question) => !done.includes(question));
    done.forEach(({ resolve, value }) => resolve(value));
  }

  return {
    waiting,
    answer,
    withdraw: (asker) => settle((question) => question.asker === asker),
    markClosed: (id) => settle((question) => question.id === id),
    ask: (question) =>
      new Promise((resolve) => {
        waiting.value = [...waiting.value, { ...question, id: ++asked, isOpen: true, resolve }];
      })
  };
}

export function DialogProvider({ children }) {
  const [questions] = useState(createQuestions);
  return <DialogContext value={questions}>{children}</DialogContext>;
}

export const useQuestions = () => use(DialogContext);

// A question leaves with the component that asked it, as when the vault locks behind it.
function useQuestion(kind, refusal) {
  const { ask, withdraw } = useQuestions();
  const asker = useId();
  useEffect(() => () => withdraw(asker), [withdraw, asker]);
  return useCallback(
    (wording) => ask({ kind, asker, wording, value: refusal }),
    [ask, kind, asker, refusal]
  );
}

/**
 * `await confirm({ title, message, confirmLabel, cancelLabel })` is true or false once the dialog
 * has closed, so a system prompt can follow. `cancelLabel: null` leaves one button.
 */
export const useConfirm = () => useQuestion("confirm", false);

/** `await choose({ title, selected, options: [{ value, label, detail, icon }] })`, or null. */
export const useChoose = () => useQuestion("choose", null);
