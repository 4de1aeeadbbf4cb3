const LEVEL_BITS = 4;
const LEVELS = 256 >> LEVEL_BITS;
const MIN_HEIGHT = 7;
const MAX_HEIGHT = 400;
const MIN_SHARPNESS = 7;

/** For every level at once, where in each row the picture turns darker or lighter than it. */
function findRuns({ pixels, width, height }) {
  const starts = Array.from({ length: LEVELS }, () => new Uint16Array(32 * width));
  const rows = Array.from({ length: LEVELS }, () => new Int32Array(height + 1));
  const counts = new Int32Array(LEVELS);
  for (let y = 0; y < height; y++) {
    for (let level = 1; level < LEVELS; level++) {
      if (counts[level] + width >= starts[level].length) {
        const larger = new Uint16Array(2 * starts[level].length);
        larger.set(starts[level]);
        starts[level] = larger;
      }
      starts[level][counts[level]++] = 0;
    }
    addCrossings(pixels.subarray(y * width, (y + 1) * width), starts, counts);
    for (let level = 1; level < LEVELS; level++) {
      starts[level][counts[level]++] = width;
      rows[level][y + 1] = counts[level];
    }
  }
  return starts.map((each, level) => ({ starts: each, rows: rows[level] }));
}

function addCrossings(row, starts, counts) {
  let previous = row[0] >> LEVEL_BITS;
  for (let x = 1; x < row.length; x++) {
    const current = row[x] >> LEVEL_BITS;
    if (current === previous) continue;
    const highest = Math.max(current, previous);
    for (let level = Math.min(current, previous) + 1; level <= highest; level++) {
      starts[level][counts[level]++] = x;
    }
    previous = current;
  }
}

function rootOf(parents, run) {
  while (parents[run] !== run) run = parents[run] = parents[parents[run]];
  return run;
}

/** Joins each run to those of its shade that it touches in the row above. Shades alternate. */
function joinRuns({ pixels, width, height }, { starts, rows }, threshold, parents) {
  for (let run = 0; run < rows[height]; run++) parents[run] = run;
  for (let y = 1; y < height; y++) {
    const flipped = pixels[y * width] >= threshold !== pixels[(y - 1) * width] >= threshold ? 1 : 0;
    for (let shade = 0; shade < 2; shade++) {
      let above = rows[y - 1] + (shade ^ flipped);
      let run = rows[y] + shade;
      while (above < rows[y] - 1 && run < rows[y + 1] - 1) {
        if (starts[above] <= starts[run + 1] && starts[run] <= starts[above + 1]) {
          const one = rootOf(parents, above);
          const other = rootOf(parents, run);
          parents[Math.max(one, other)] = Math.min(one, other);
        }
        if (starts[above + 1] < starts[run + 1]) above += 2;
        else run += 2;
      }
    }
  }
}

const [LEFT, RIGHT, TOP, BOTTOM, AREA, RUNS, EDGE, SHADE, FIELDS] = [0, 1, 2, 3, 4, 5, 6, 7, 8];

/** Fills `shapes` with the measures of each joined shape, and returns where they end. */
function measureShapes({ pixels, width, height }, { starts, rows }, parents, shapes) {
  let end = 0;
  for (let y = 0; y < height; y++) {
    for (let run = rows[y]; run < rows[y + 1] - 1; run++) {
      const left = starts[run];
      const right = starts[run + 1];
      const first = y * width + left;
      const after = y * width + right;
      // A parent always comes earlier, so by now it holds its shape's place instead.
      const isNew = parents[run] === run;
      const at = (parents[run] = isNew ? end : parents[parents[run]]);
      if (isNew) {
        shapes[at + LEFT] = left;
        shapes[at + TOP] = y;
        shapes[at + SHADE] = pixels[first];
        shapes[at + RIGHT] = shapes[at + AREA] = shapes[at + RUNS] = shapes[at + EDGE] = 0;
        end += FIELDS;
      }
      if (left < shapes[at + LEFT]) shapes[at + LEFT] = left;
      if (right > shapes[at + RIGHT]) shapes[at + RIGHT] = right;
      shapes[at + BOTTOM] = y + 1;
      shapes[at + AREA] += right - left;
      shapes[at + RUNS]++;
      if (left > 0) shapes[at + EDGE] += Math.abs(pixels[first] - pixels[first - 1]);
      if (right < width) shapes[at + EDGE] += Math.abs(pixels[after] - pixels[after - 1]);
    }
  }
  return end;
}

/** A letter, or a few that touch; not a speck, a rule, a button, its outline or a soft patch. */
function couldBeLetters({ left, right, top, bottom, area, runs, edge }) {
  const height = bottom - top;
  const aspect = (right - left) / height;
  const fill = area / ((right - left) * height);
  if (edge < 2 * runs * MIN_SHARPNESS || fill < 0.1 || aspect > 20) return false;
  if (aspect > 0.75 && fill > 0.88) return false;
  return aspect < 1.5 || runs / height > 0.8 * aspect;
}

function pickMarks(shapes, end, threshold) {
  const dark = { threshold, isLight: false, marks: [] };
  const light = { threshold, isLight: true, marks: [] };
  for (let at = 0; at < end; at += FIELDS) {
    const height = shapes[at + BOTTOM] - shapes[at + TOP];
    if (height < MIN_HEIGHT || height > MAX_HEIGHT) continue;
    const mark = {
      left: shapes[at + LEFT],
      right: shapes[at + RIGHT],
      top: shapes[at + TOP],
      bottom: shapes[at + BOTTOM],
      area: shapes[at + AREA],
      runs: shapes[at + RUNS],
      edge: shapes[at + EDGE]
    };
    if (couldBeLetters(mark)) (shapes[at + SHADE] >= threshold ? light : dark).marks.push(mark);
  }
  return [dark, light];
}

/**
 * Cuts a grey picture at every sixteenth level and returns, as layers, the letter-like shapes on
 * the dark and the light side of each cut. Text of any shade stands clear in at least one layer.
 */
export function findMarks(picture) {
  const cuts = findRuns(picture).slice(1);
  const mostRuns = Math.max(...cuts.map(({ rows }) => rows[picture.height]));
  const parents = new Int32Array(mostRuns);
  const shapes = new Int32Array(mostRuns * FIELDS);
  return cuts.flatMap((runs, index) => {
    const threshold = (index + 1) << LEVEL_BITS;
    joinRuns(picture, runs, threshold, parents);
    return pickMarks(shapes, measureShapes(picture, runs, parents, shapes), threshold);
  });
}
