export default {
  page: "#FCF9F4",
  card: "#FFFEFE",
  band: "#E3A7AD",
  chip: "#EFE5DD",
  line: "#E8DDD3",
  outline: "#A08A7C",
  disabled: "#D9D9D9",

  text: "#4A372E",
  secondText: "#755B4F",
  accent: "#B04F5B",
  accentWash: "#FBEDEE",
  keep: "#4F7A5B",
  keepWash: "#E6F0E6",
  onAccent: "#FFFFFF",
  marker: "#FFE3C2",

  // Decoration, never behind text.
  rose: "#D68089",
  peach: "#FFBB91",
  lilac: "#DAD4EC",
  blush: "#F3E7E9",

  // Around and over a full-screen photo.
  night: "#1E1714",
  nightText: "#FCF9F4",
  nightSecondText: "#DCCDC3",
  scrim: "rgba(30, 23, 20, 0.55)",
  clear: "transparent"
};

/** The paints of the mascot and the illustrations. */
export const paints = {
  ink: "#4A372E",
  lacquer: "#C9525F",
  deepLacquer: "#8F3743",
  brass: "#F4C36B",
  oldBrass: "#D99A45",
  cream: "#FFF6E6",
  turquoise: "#5FBDB5",
  leaf: "#7FAE86",
  sky: "#CFE8EC",
  cheek: "#F6A9A4"
};
