import { clamp, Easing } from "react-native-reanimated";

/** When each thing happens as a chest opens, from and to, in milliseconds. */
export const CUES = {
  shake: [350, 950],
  lock: [950, 1300],
  lid: [1150, 1750],
  lowering: [1600, 2150],
  light: [1900, 2700],
  sparks: [2000, 3700],
  prints: [2100, 3750],
  note: [3300, 3900]
};

export const OPENING = { from: 0, to: CUES.note[1], duration: CUES.note[1] };
/** Sealing is the opening played backwards, and faster. */
export const SEALING = { from: CUES.prints[1], to: CUES.shake[0], duration: 2200 };
/** A chest that is not due only rattles its lock. */
export const NUDGE = { from: 0, to: CUES.shake[1], duration: CUES.shake[1] };

export const smoothly = Easing.inOut(Easing.cubic);
export const slowing = Easing.out(Easing.cubic);
export const overshooting = Easing.out(Easing.back(1.3));

/** How far a cue has come at that time, from 0 to 1. */
export function during(time, cue) {
  "worklet";
  return clamp((time - cue[0]) / (cue[1] - cue[0]), 0, 1);
}
