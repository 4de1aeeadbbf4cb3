export default {
  quickWins: "Quick wins",
  byMonth: "Month by month",
  offers: { largest: "Largest photos", screenshots: "Screenshots over 3 months old" },
  piles: { largest: "Largest photos", screenshots: "Old screenshots" },
  toReview: "{{count}} to review",
  reviewed: "All reviewed",
  nothingToReview: "Nothing to review",
  measuring: "Measuring your photos…",
  emptyPile: "There are no photos here now.",
  size: {
    counting: "counting size…",
    soFar: "{{size}} so far…",
    atLeast: "at least {{size}}",
    unknown: "size unknown"
  },
  verdicts: { kept: "Keep", deleted: "Delete" },
  enlarge: "Enlarge",
  progressLabel: "Photos reviewed",
  progress: "{{reviewed, number}} of {{total, number}}",
  howTo: "Swipe left or right",
  toFree: "{{size}} to free",
  inAlbum: "In an album",
  inCapsule: "In a sealed capsule",
  summary: {
    title: "All reviewed!",
    kept: "Kept",
    deleted: "Deleted",
    freed: "To be freed",
    space: "The space returns when you empty the trash.",
    next: "Next: {{month}}",
    openTrash: "Open the trash"
  },
  startOver: {
    label: "Start over",
    title: "Go through these again?",
    message: "The photos you kept will be unreviewed again. Those in the trash stay there."
  }
};
