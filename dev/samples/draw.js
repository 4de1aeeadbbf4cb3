import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas } from "@napi-rs/canvas";
import pLimit from "p-limit";
import { SAMPLES, SCREEN, SPARE_SCREENSHOTS } from "./catalog.js";
import createBrush from "./createBrush.js";
import drawScene from "./scenes/index.js";
import drawScreen from "./screens/drawScreen.js";

const JPEG_QUALITY = 88;

function toJpeg({ width, height, drawing }) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  const brush = createBrush(context);
  if (drawing.blocks) drawScreen(context, brush, drawing);
  else drawScene(brush, canvas, drawing);
  return canvas.encode("jpeg", JPEG_QUALITY);
}

export const drawAll = (folder) =>
  pLimit(4).map([...SAMPLES, ...SPARE_SCREENSHOTS], async (sample) =>
    writeFile(path.join(folder, sample.file), await toJpeg(sample))
  );

/** A screenshot of plain text. */
export function drawNote(text) {
  const blocks = text.split("\n").map((line, index) => [index ? "text" : "title", line]);
  return toJpeg({ ...SCREEN, drawing: { blocks, theme: "other", take: 0 } });
}
