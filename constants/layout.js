export const space = { hair: 2, xs: 4, s: 8, m: 12, l: 16, list: 20, xl: 24, gutter: 30 };

export const radius = {
  field: 10,
  button: 14,
  dialog: 15,
  chip: 18,
  band: 20,
  card: 30,
  round: 999
};

export const size = { icon: 24, smallIcon: 18, touch: 44, button: 50, bar: 56, cardPicture: 120 };

export const shadow = {
  card: { boxShadow: "0 2.5px 4px rgba(74, 55, 46, 0.16)" },
  raised: { boxShadow: "0 6px 20px rgba(74, 55, 46, 0.25)" }
};

/** Stops a FlashList from scrolling to hold its first row in place when its data changes. */
export const NO_ANCHOR = { disabled: true };
