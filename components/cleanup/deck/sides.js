import { DELETED, KEPT } from "../../../gallery/cleanup/review.js";

export const LEFT = -1;
export const RIGHT = 1;

export default {
  [LEFT]: { verdict: DELETED, icon: "trash-can-outline", color: "accent" },
  [RIGHT]: { verdict: KEPT, icon: "heart", color: "keep" }
};
