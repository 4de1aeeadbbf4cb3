export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const quantile = (values, share) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)];

export const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

export const widthOf = (box) => box.right - box.left;
export const middleOf = (box) => (box.left + box.right) / 2;
export const heightOf = (box) => box.bottom - box.top;

export const sharedWidth = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const sharedHeight = (a, b) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
