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

export const CATEGORY_ICONS = {
  recipes: "pot-steam-outline",
  products: "shopping-outline",
  places: "map-marker-outline",
  movies: "movie-open-outline",
  documents: "file-document-outline",
  quotes: "format-quote-close",
  chats: "chat-outline",
  other: "shape-outline",
  [PENDING]: "timer-sand"
};
