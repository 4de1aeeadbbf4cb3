export default {
  welcome: {
    skip: "Skip",
    start: "Get started",
    find: {
      title: "Find any screenshot",
      message:
        "Type a word you remember, in Latin or Cyrillic. Sandiq reads your screenshots and sorts them by kind."
    },
    clear: {
      title: "Tidy up with a swipe",
      message:
        "Right keeps, left deletes, a month at a time. Change your mind? Deleted photos wait in the trash for 30 days."
    },
    keep: {
      title: "Keep what you treasure",
      message:
        "Seal moments in capsules for later, and lock private photos in the vault. No image ever leaves your phone."
    }
  },
  signIn: {
    title: "Welcome to Sandiq",
    message:
      "Sign in with your phone number or email. We send a code, so there is no password to remember.",
    start: "Sign in",
    resume: "Continue signing in",
    dismissed: "The sign-in page was closed. If you already have a code, you can still enter it."
  },
  expired: {
    title: "Please sign in again",
    message:
      "Your session has ended, so new screenshots are waiting to be sorted. Everything else works as before."
  },
  access: {
    title: "Let Sandiq see your photos",
    stay: { title: "They stay on this phone", message: "Sandiq never uploads an image." },
    asks: { title: "You have the last word", message: "Nothing is deleted until you confirm it." },
    some: { title: "All, or only a few", message: "Search and cleanup work best with all." }
  },
  denied: {
    title: "Sandiq cannot see your photos",
    message: "Allow photo access in your phone’s settings. Your photos never leave this phone.",
    openSettings: "Open settings"
  },
  limited: { message: "Sandiq sees only the photos you picked.", pickMore: "Pick more" },
  deletion: {
    wiping: "Erasing your data from this phone…",
    sending:
      "Account deletion is pending. Your data is gone from this phone, and Sandiq keeps trying to reach the server.",
    sendNow: "Try now",
    needsSignIn:
      "Your data is gone from this phone. To delete the account from the server too, sign in to it once more.",
    finished: "Your account is deleted. The server erases its record within 30 days."
  }
};
