import { CLOTHS } from "../../../constants/albums.js";
import { wobble } from "../../paper/byHand.js";

const REPEAT = 60;
export const TILE = { width: 2 * REPEAT, height: 112 };
const THREAD = 1;
const THREADS_PER_BUNDLE = 2;
const MOTIF = { halfWidth: 26, halfHeight: 47 };
const LAYER_SIZES = [1, 0.8, 0.6, 0.41, 0.22];

// How far a motif reaches up and down, from 1 on its axis to 0 at its side.
const REACH = {
  diamond: (aside) => 1 - aside,
  almond: (aside) => Math.acos(2 * aside - 1) / Math.PI,
  medallion: (aside) => 0.62 * Math.sqrt(1 - aside ** 2) + 0.22 * (1 - aside) ** 4
};

/** Every other column of motifs drops by half, and so has one on each edge of the tile. */
const CENTRES = [0, 1, 2, 3, 4].flatMap((column) =>
  (column % 2 ? [0.5] : [0, 1]).map((row) => ({ x: (column * REPEAT) / 2, y: row * TILE.height }))
);

// Ikat is dyed on bundles of warp before it is woven. They slip, which feathers every outline.
function dyedThreads(reachOf, layer, bleed) {
  const size = LAYER_SIZES[layer];
  let path = "";
  for (let thread = 0; thread < TILE.width / THREAD; thread++) {
    const bundle = Math.floor(thread / THREADS_PER_BUNDLE);
    const bundleX = (bundle + 0.5) * THREADS_PER_BUNDLE * THREAD;
    const slip = 1.8 * wobble(bundle) + 2 * wobble(thread + 500);
    for (const centre of CENTRES) {
      const aside = Math.abs(bundleX - centre.x) / (MOTIF.halfWidth * size);
      if (aside >= 1) continue;
      const reach = MOTIF.halfHeight * size * reachOf(aside) + bleed * (1 + wobble(thread + layer));
      const top = Math.round(centre.y + slip - reach);
      path += `M${thread * THREAD} ${top}h${THREAD}v${Math.round(2 * reach)}h${-THREAD}z`;
    }
  }
  return path;
}

const woven = {};

/** One tile of a cloth, as the props of its paths. */
export default function weave(name) {
  const { motif, dyes } = CLOTHS[name];
  return (woven[name] ??= dyes.flatMap((fill, layer) => [
    { fill, d: dyedThreads(REACH[motif], layer, 2.4), fillOpacity: 0.4 },
    { fill, d: dyedThreads(REACH[motif], layer, 0) }
  ]));
}
