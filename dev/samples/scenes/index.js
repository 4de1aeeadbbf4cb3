import randomFrom from "../randomFrom.js";
import { dome, oldTown, registan } from "./buildings.js";
import { ceramics, suzani } from "./crafts.js";
import { bazaar, bread, plov } from "./food.js";
import { cat, pomegranates, tea } from "./home.js";
import { blossom, caravan, mountains, tulips, yurts } from "./landscapes.js";

const SCENES = {
  bazaar,
  blossom,
  bread,
  caravan,
  cat,
  ceramics,
  dome,
  mountains,
  oldTown,
  plov,
  pomegranates,
  tulips,
  registan,
  suzani,
  tea,
  yurts
};

/**
 * Fills a frame with a scene. A scene keeps its subject within 500 of the origin, and goes on
 * beyond, so that any shape of frame suits it. Each `take` has its own colours and details, and a
 * further `shot` is the same take from a hand that moved.
 */
export default function drawScene(brush, { width, height }, { scene, take, shot = 0 }) {
  const size = (Math.min(width, height) / 1000) * (1 + 0.05 * (take % 3) + 0.03 * shot);
  brush.inside(`M0,0 H${width} V${height} H0 Z`, () =>
    brush.at({ x: width / 2 + 14 * shot, y: height / 2, size, angle: 1.2 * shot }, () =>
      SCENES[scene](brush, randomFrom(take * 100 + scene.length), take)
    )
  );
}
