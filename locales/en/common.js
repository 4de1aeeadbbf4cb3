export default {
  appName: "Sandiq",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  continue: "Continue",
  delete: "Delete",
  done: "Done",
  next: "Next",
  notNow: "Not now",
  ok: "OK",
  retry: "Try again",
  save: "Save",
  undo: "Undo",
  clearSearch: "Clear the search",
  loading: "Loading",
  step: "Step {{step}} of {{total}}",
  photos_one: "{{count}} photo",
  photos_other: "{{count}} photos",

  couldNotOpen: "Sandiq could not open",
  crashed: "Something went wrong",
  photosAreSafe: "Your photos have not been touched.",
  startAgain: "Back to my photos",
  afresh: {
    label: "Start afresh",
    title: "Erase what Sandiq has saved?",
    message:
      "Albums, capsules, read text and your marks will be lost, and photos in the trash return to the Library. Your photos and the vault stay.",
    confirm: "Erase"
  },

  tabs: {
    library: "Library",
    screenshots: "Screenshots",
    cleanup: "Cleanup",
    capsules: "Capsules",
    vault: "Vault",
    withDue: "{{label}}, {{count}} ready to open"
  },

  datePatterns: { date: "d MMMM y", day: "d MMMM" },
  byteUnits: { byte: "B", kilobyte: "KB", megabyte: "MB", gigabyte: "GB", terabyte: "TB" },
  timeUnits: {
    days_one: "{{count}} day",
    days_other: "{{count}} days",
    hours_one: "{{count}} hour",
    hours_other: "{{count}} hours",
    minutes_one: "{{count}} minute",
    minutes_other: "{{count}} minutes",
    seconds_one: "{{count}} second",
    seconds_other: "{{count}} seconds"
  }
};
