export default {
  new: "New capsule",
  make: "Make capsule",
  capsule: "Capsule",
  empty: {
    title: "Send a moment to your future self",
    message: "Seal a few photos and a note. They come back in a week, a month or a year."
  },
  shelves: { due: "Ready to open", sealed: "Sealed", opened: "Opened" },
  opensOn: "Opens on",
  opensOnDate: "Opens on {{date}}",
  opensAt: "at {{time}}",
  sealedOn: "Sealed on",
  sealedOnDate: "Sealed on {{date}}",
  open: "Open",
  steps: { photos: "Photos", note: "Note", delay: "Date" },
  note: {
    label: "A note to your future self",
    hint: "You can leave it empty.",
    placeholder: "What do you want to remember about today?"
  },
  delay: {
    question: "When should it open?",
    week: "1 week",
    month: "1 month",
    year: "1 year",
    promise:
      "It cannot be opened sooner. The photos stay in your Library, and Sandiq can remind you on the day."
  },
  seal: "Seal the capsule",
  sealed: "Your capsule is sealed",
  stillSealed: "Not yet. No peeking!",
  remindersOff: "Notifications are off. When the day comes, look for a badge on the Capsules tab.",
  turnOn: "Turn on",
  discard: {
    title: "Discard this capsule?",
    message: "It is not sealed yet. Your choice of photos and your note will not be kept.",
    confirm: "Discard",
    cancel: "Keep editing"
  },
  remove: {
    action: "Delete the capsule",
    title: "Delete this capsule?",
    message: "Its note will be gone for good. The photos stay in your Library.",
    done: "Capsule deleted"
  },
  reveal: {
    again: "Watch it open again",
    noteUnread: "The note could not be read."
  },
  missing: {
    title: "This capsule is not here",
    message: "It may have been deleted.",
    action: "See my capsules"
  },
  notification: {
    title: "A capsule is ready to open",
    body: "Tap to see what you put away."
  },
  errors: {
    capsule_empty: "Choose at least one photo that is still in your Library.",
    capsule_full: "A capsule holds up to {{limit}} photos.",
    capsule_sealed: "This capsule is still sealed.",
    note_too_long: "A note holds up to {{limit}} characters. Shorten it to go on."
  }
};
