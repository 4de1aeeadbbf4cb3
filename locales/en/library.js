export default {
  photo: "Photo",
  screenshot: "Screenshot",
  albums: "Albums",
  moreActions: "More actions",
  empty: {
    title: "No photos yet",
    message: "Take a photo or a screenshot, and it will show up here.",
    limited: "Choose some photos for Sandiq, and they will show up here."
  },
  scan: {
    looking: "Looking for your photos…",
    progress: "Finding photos: {{listed, number}} of {{total, number}}",
    failedTitle: "Your photos could not be listed",
    failedMessage: "The phone did not answer. Nothing has been changed or lost.",
    incomplete: "Some photos may be missing here: the phone did not list them all.",
    retry: "Try again"
  },
  months: {
    jump: "Go to a month",
    jumpFrom: "{{month}}. Go to another month",
    year: "Year",
    withCount_one: "{{month}}, {{count}} photo",
    withCount_other: "{{month}}, {{count}} photos",
    select_one: "All of {{month}}, {{count}} photo",
    select_other: "All of {{month}}, {{count}} photos"
  },
  selection: {
    start: "Select",
    cancel: "Stop selecting",
    all: "Select all",
    clear: "Deselect all",
    none: "Choose photos",
    count: "{{count}} selected",
    countOf: "{{count}} of {{limit, number}} selected",
    limit: "You can choose up to {{limit, number}} photos."
  },
  viewer: {
    previous: "Previous photo",
    next: "Next photo",
    place: "{{place, number}} of {{total, number}}",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    details: "Details",
    hideDetails: "Hide details",
    text: "Text",
    textAndCategory: "Text and category",
    unreadable:
      "This photo cannot be shown. It may be damaged, or in a format that this phone cannot open.",
    gone: "Photo no longer available.",
    goneWhy: "It may have been deleted or moved. Go back to see the others."
  },
  facts: {
    date: "Date",
    size: "Size",
    dimensions: "Dimensions",
    name: "File name",
    measuring: "Measuring…",
    unknown: "Unknown"
  }
};
