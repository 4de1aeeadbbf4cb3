export default {
  search: "Search by any word",
  category: "Category",
  change: "Change",
  changeCategory: "Change category",
  movedTo: "Moved to {{category}}",
  signIn: "Sign in",
  categories: {
    all: "All",
    recipes: "Recipes",
    products: "Products",
    places: "Places",
    movies: "Movies",
    documents: "Documents",
    quotes: "Quotes",
    chats: "Chats",
    other: "Other",
    pending: "Pending"
  },

  empty: {
    none: {
      title: "No screenshots yet.",
      message: "Take one, and you can find it here by any word it shows."
    },
    noMatch: {
      title: "Nothing found",
      message: "Try fewer words, or just how one begins. Latin and Cyrillic both work."
    },
    noMatchHere: { title: "Nothing found here", message: "Choose All to search every category." },
    noneHere: {
      title: "None of this kind yet",
      message: "Screenshots arrive here as they are sorted, or when you set their category."
    },
    nonePending: { title: "All sorted", message: "Every screenshot has its category." }
  },

  question: {
    title: "Sort screenshots by kind?",
    message:
      "Their text goes to Sandiq’s server, with all numbers and email addresses hidden. The server keeps none of it, and images never leave your phone. Search works either way.",
    yes: "Sort them",
    no: "No, thanks"
  },
  off: { message: "Sorting is turned off.", turnOn: "Turn on" },
  paused: {
    offline_one: "Sorting paused — connect to sort {{count}} screenshot",
    offline_other: "Sorting paused — connect to sort {{count}} screenshots",
    wifi_one: "Sorting paused — join Wi-Fi to sort {{count}} screenshot",
    wifi_other: "Sorting paused — join Wi-Fi to sort {{count}} screenshots",
    signIn_one: "Sorting paused — sign in to sort {{count}} screenshot",
    signIn_other: "Sorting paused — sign in to sort {{count}} screenshots"
  },
  retry: {
    all: "Retry all",
    backingOff: "The server is not answering. Sorting will try again by itself.",
    failed_one: "{{count}} screenshot could not be sorted.",
    failed_other: "{{count}} screenshots could not be sorted.",
    unreadable_one: "{{count}} screenshot could not be read.",
    unreadable_other: "{{count}} screenshots could not be read."
  },

  reading: {
    progress: "Screenshots read",
    readAll: "Read all now",
    stop: "Stop",
    reading_one: "Reading screenshots: {{count}} left",
    reading_other: "Reading screenshots: {{count}} left",
    readingAll_one: "{{count}} left, about {{time}}. The screen stays on.",
    readingAll_other: "{{count}} left, about {{time}}. The screen stays on.",
    unread_one:
      "{{count}} screenshot is not fully read, so search can miss its words. Reading takes about {{time}}.",
    unread_other:
      "{{count}} screenshots are not fully read, so search can miss their words. Reading takes about {{time}}.",
    readerDown_one: "Cyrillic cannot be read just now. {{count}} screenshot will be read again.",
    readerDown_other: "Cyrillic cannot be read just now. {{count}} screenshots will be read again.",
    inCloud_one: "{{count}} screenshot is only in the cloud. It will be read on Wi-Fi.",
    inCloud_other: "{{count}} screenshots are only in the cloud. They will be read on Wi-Fi."
  },

  text: {
    title: "Text",
    none: "No text was found in this screenshot.",
    unread: "Not fully read yet.",
    readNow: "Read now",
    unreadable: "This screenshot could not be read."
  },
  copy: "Copy",
  copied: "Copied",
  copyDetail: "Copy {{detail}}",
  kinds: { card: "Card number", phone: "Phone number", link: "Link", mail: "Email address" },
  open: { phone: "Call {{detail}}", link: "Open {{detail}}", mail: "Write to {{detail}}" },

  asScreenshot: { label: "Treat as screenshot", done: "Added to Screenshots" },
  asPhoto: { label: "Treat as photo", done: "Taken out of Screenshots" }
};
