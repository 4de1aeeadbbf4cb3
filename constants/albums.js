/** Each shared photo is copied first, and Android hands their addresses over in one small message. */
export const MAX_SHARED_PHOTOS = 500;

/** How long those copies stay, since the other app may read them after the sheet has closed. */
export const SHARED_COPY_MINUTES = 30;

/** The ikat cloths that an album can be bound in. `dyes` run from a motif's rim to its heart. */
export const CLOTHS = {
  pomegranate: {
    motif: "almond",
    ground: "#A8323F",
    spine: "#6E1F2B",
    dyes: ["#F7E8CF", "#2F5D55", "#E9A93F", "#A8323F", "#F7E8CF"]
  },
  indigo: {
    motif: "diamond",
    ground: "#27406E",
    spine: "#1A2A4B",
    dyes: ["#F3EBDA", "#7FA3C9", "#27406E", "#F3EBDA", "#C9525F"]
  },
  saffron: {
    motif: "medallion",
    ground: "#E5A93C",
    spine: "#7A3B2B",
    dyes: ["#8F2F3E", "#FBEFD6", "#D9705F", "#3C6B5C", "#FBEFD6"]
  },
  turquoise: {
    motif: "almond",
    ground: "#2E8B88",
    spine: "#1B5558",
    dyes: ["#173F55", "#F5ECD8", "#8FCFC4", "#173F55", "#F0B955"]
  },
  rose: {
    motif: "medallion",
    ground: "#F3E2D3",
    spine: "#A85562",
    dyes: ["#D68089", "#FBF2E6", "#8DAA8B", "#B04F5B", "#FFCFA8"]
  },
  mulberry: {
    motif: "diamond",
    ground: "#5B2B55",
    spine: "#3A1A38",
    dyes: ["#E2688A", "#F6D9A8", "#3F8577", "#5B2B55", "#F2B84B"]
  }
};
