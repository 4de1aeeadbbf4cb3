export const CATEGORIES = [
  "recipes",
  "products",
  "places",
  "movies",
  "documents",
  "quotes",
  "chats",
  "other"
];

/** The chip for screenshots that have no category yet. */
export const PENDING = "pending";
