export default {
  unknown: "That did not work. Please try again.",
  damaged: "This file is damaged and cannot be opened.",
  declined: "You cancelled, so this was not done.",
  disk_full: "The phone is out of space. Free some and try again.",
  file_unreadable: "A file could not be read. Try again.",
  newer_format: "Your data was saved by a newer Sandiq. Update the app to open it.",
  phone_failed: "The phone could not do that. Try again.",
  photo_unreadable: "This photo could not be read.",
  rate_limited: "Too many requests. Wait a little and try again.",
  reader_unavailable: "Text cannot be read just now. Sandiq will try again later.",
  refused: "The server did not accept that. Try again.",
  remove_failed: "The phone did not delete the photos. Try again.",
  restart_needed: "To delete photos, close Sandiq fully and open it again.",
  save_failed: "The change could not be saved. Try again.",
  storage_unreadable: "Saved data could not be read. Try again, or restart the phone.",
  unauthorized: "Your session has ended. Sign in again.",
  unreachable: "Sandiq cannot reach its server. Check your connection and try again."
};
