import { clamp, Easing } from "react-native-reanimated";

/** When each thing happens as a chest opens, from and to, in milliseconds. */
export const CUES = {
  shake: [350, 950],
  lock: [950, 1300],
  lowering: [1200, 1850],
  lid: [1400, 1900],
  light: [1500, 2400],
  sparks: [1550, 3200],
  prints: [1850, 3500],
  note: [3000, 3700]
};

export const OPENING = { from: 0, to: CUES.note[1], duration: CUES.note[1] };
/** Sealing is the opening played backwards, and faster. */
export const SEALING = { from: CUES.note[1], to: CUES.shake[0], duration: 2100 };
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
