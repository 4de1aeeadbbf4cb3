export default {
  title: "Settings",
  general: "General",
  language: "Language",
  trash: "Trash",
  about: "About",
  version: "Sandiq, version {{version}}",
  account: {
    title: "Account",
    since: "Joined {{date}}",
    expired: "Your session has ended",
    signInAgain: "Sign in again",
    signOut: "Sign out",
    signOutQuestion: "Sign out?",
    signOutMessage:
      "Your albums, capsules and vault stay on this phone, ready for when you sign in to this account again."
  },
  access: {
    title: "Photo access",
    all: "All photos",
    limited: "Only the photos you picked",
    denied: "Not allowed",
    pickMore: "Pick more photos"
  },
  sorting: {
    title: "Sorting",
    enabled: "Sort screenshots",
    wifiOnly: "Wi-Fi only",
    note: "To sort a screenshot, Sandiq sends its text to our server, with all numbers and email addresses hidden. The image is never sent.",
    question: "Send text for sorting?",
    agree: "Turn on"
  },
  privacy: {
    title: "Privacy",
    promise: "Your photos stay on this phone",
    exception: "An image leaves only when you share it yourself.",
    text: {
      title: "Only text is sent",
      message:
        "With sorting on, the words in a screenshot go to our server to get a category. Numbers and email addresses are hidden first; names are not. The server neither stores nor logs the text."
    },
    account: {
      title: "What the server keeps",
      message:
        "Your phone number or email, your sign-ins, and request counts that stop abuse. Delete the account, and they are erased within 30 days."
    },
    vault: {
      title: "The vault is yours alone",
      message:
        "Its photos are encrypted with a key that stays on this phone. They are in no backup, and their text is no longer sent."
    },
    tracking: {
      title: "No ads, no tracking",
      message: "Sandiq has no analytics and sells no data."
    }
  },
  lastRequest: {
    title: "The last request, just as sent",
    none: "Nothing to show",
    texts_one: "The text of {{count}} screenshot",
    texts_other: "The texts of {{count}} screenshots",
    note: "This copy is not saved. It goes when you close Sandiq, sign out or move a photo to the vault."
  },
  licences: {
    title: "Licences",
    thanks: "Sandiq is built on these open works. Thank you to the people who make them."
  },
  deletion: {
    title: "Delete account",
    phone: {
      title: "Erased from this phone at once",
      message:
        "The vault with its photos, and your albums, capsules, cleanup marks and screenshot text."
    },
    server: {
      title: "Erased from the server",
      message: "Your account and every record of it, within 30 days."
    },
    photos: {
      title: "Your phone’s photos stay",
      message: "Everything in the Library, and in the trash too."
    },
    label: "Type {{word}} to confirm",
    hint: "This cannot be undone.",
    wrongWord: "Type the word {{word}} in Latin letters.",
    confirm: "Delete my account"
  },
  help: {
    title: "Help",
    topics: {
      library: {
        select: {
          question: "How do I select many photos?",
          answer:
            "Touch and hold one, then drag across the others or tap them. What you can do with them appears at the bottom."
        },
        missing: {
          question: "Why are some photos missing?",
          answer:
            "Sandiq may be allowed to see only some of them: check Photo access in Settings. Photos in the trash or the vault are hidden, and videos are not shown."
        }
      },
      screenshots: {
        search: {
          question: "How does search work?",
          answer:
            "Sandiq reads each screenshot on your phone while the app is open. Then any word in it finds it, in Latin or Cyrillic, even offline."
        },
        pending: {
          question: "Why is a screenshot still pending?",
          answer:
            "It has not been read yet, or sorting is off, or Sandiq is waiting for the internet or for Wi-Fi. It carries on by itself."
        },
        category: {
          question: "What if the category is wrong?",
          answer:
            "Open the screenshot and choose another. Sandiq never changes a category that you chose."
        }
      },
      cleanup: {
        restore: {
          question: "Can I get a deleted photo back?",
          answer:
            "Yes. It waits in the trash for 30 days, where you can restore it. Even then it is removed only once you confirm."
        },
        space: {
          question: "Why is no space freed yet?",
          answer:
            "Photos in the trash are still on the phone, so empty it. An iPhone then keeps them in Recently Deleted, in the Photos app, for 30 more days."
        }
      },
      capsules: {
        what: {
          question: "What is a capsule?",
          answer:
            "Up to 50 photos and a note that come back to you after a week, a month or a year. The photos stay in the Library, and one that you delete is gone from the capsule too."
        }
      },
      vault: {
        forgotPin: {
          question: "What if I forget my PIN?",
          answer:
            "Your recovery code lets you set a new one, so keep it somewhere safe. Even we cannot reset the PIN for you."
        },
        newPhone: {
          question: "Will the vault move to a new phone?",
          answer:
            "No. It exists only on this phone and is in no backup. Export its photos to the Library before you change phones or remove Sandiq."
        },
        copies: {
          question: "Can a hidden photo remain elsewhere?",
          answer:
            "Sandiq removes the original from this phone’s gallery. A copy may remain in Recently Deleted or in a cloud gallery, so delete it there too."
        }
      }
    }
  }
};
