export default {
  title: "Trash",
  added_one: "{{count}} photo moved to the trash",
  added_other: "{{count}} photos moved to the trash",
  restore: "Restore",
  restored_one: "{{count}} photo is back in the Library",
  restored_other: "{{count}} photos are back in the Library",
  deleteNow: "Delete now",
  emptyAll: "Empty trash",
  hint: "Tap a photo to see it or restore it.",
  space: "Photos here are still on the phone. Space returns only when you delete them forever.",
  daysLeft_one: "{{count}} day left",
  daysLeft_other: "{{count}} days left",
  empty: {
    title: "Trash is empty.",
    message: "Photos that you delete wait here for {{days}} days, in case you change your mind."
  },
  question: {
    title_one: "Delete {{count}} photo forever?",
    title_other: "Delete {{count}} photos forever?",
    message: "This frees space on the phone, and cannot be undone.",
    due: "The {{days}} days in the trash are up. This cannot be undone."
  },
  outcome: {
    deleted_one: "{{count}} photo deleted forever.",
    deleted_other: "{{count}} photos deleted forever.",
    recentlyDeleted: "To get the space back now, clear Recently Deleted in the Photos app.",
    kept_one: "{{count}} photo was not deleted, and stays in the trash.",
    kept_other: "{{count}} photos were not deleted, and stay in the trash.",
    changed_one: "{{count}} photo has changed since you trashed it, so it was left on the phone.",
    changed_other:
      "{{count}} photos have changed since you trashed them, so they were left on the phone."
  }
};
