import { createRequire } from "node:module";
import { GlobalFonts } from "@napi-rs/canvas";
import { along } from "../createBrush.js";
import { BLOCKS, HEIGHT, WIDTH } from "./blocks.js";

const { resolve } = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  "Plain"
);
GlobalFonts.registerFromPath(
  resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  "Strong"
);

const STATUS_BAR = 48;
const LINE_HEIGHT = 1.4;

const light = (accent, ...paper) => ({
  accent,
  paper: paper.length ? paper : ["#ffffff", "#ffffff"],
  ink: "#1d1d22",
  soft: "#5a5d66"
});
const dark = (accent, ...paper) => ({ accent, paper, ink: "#fafafa", soft: "#d5d3dc" });

const THEMES = {
  recipes: [light("#d2601a", "#fffcf6", "#fffcf6")],
  products: [light("#6b2fd6"), light("#c2255c"), light("#0b7285")],
  places: [light("#1a66d2")],
  movies: [dark("#f5b324", "#15131c", "#221b30")],
  documents: [light("#178a52"), light("#0f8a9d"), light("#2456c4")],
  quotes: [
    dark("#f0c987", "#1f3a5f", "#4b2f63"),
    light("#b5342f", "#fdf0dc", "#f8d3c4"),
    dark("#f6d98a", "#0f5257", "#12343f")
  ],
  chats: [
    light("#2481cc", "#cfe3c4", "#a9cdb9"),
    light("#2481cc", "#d3e2f4", "#c9c4ea"),
    light("#1f8f62", "#f1e7da", "#ead9c6")
  ],
  other: [light("#1a66d2", "#f4f9ff", "#ffffff")]
};

function createPen(context, theme) {
  function measure(text, { size = 15, bold = false, width = WIDTH - 40 }) {
    context.font = `${size}px ${bold ? "Strong" : "Plain"}`;
    const widthOf = (line) => context.measureText(line).width;
    const lines = [];
    for (const word of text.split(" ")) {
      const fits = lines.length && widthOf(`${lines.at(-1)} ${word}`) <= width;
      lines.push(fits ? `${lines.pop()} ${word}` : word);
    }
    return {
      lines,
      size,
      width: Math.max(...lines.map(widthOf)),
      height: lines.length * size * LINE_HEIGHT
    };
  }

  /** Writes wrapped text below `y`, and returns its height. */
  function write(text, { x, y, color = theme.ink, align = "left", ...style }) {
    const { lines, size, height } = measure(text, style);
    Object.assign(context, { fillStyle: color, textAlign: align });
    lines.forEach((line, index) =>
      context.fillText(line, x, y + size * (1.06 + index * LINE_HEIGHT))
    );
    return height;
  }

  return { measure, write };
}

function drawSystemBars({ brush, write, theme }) {
  write("9:41", { x: 34, y: 14, bold: true });
  along(302, 317, 5, (x, bar) => brush.box(x, 26 - bar * 2.4, 3.2, 4 + bar * 2.4, theme.ink, 1));
  brush.box(332, 18.5, 25, 12, `${theme.ink}55`, 4);
  brush.box(332, 18.5, 18, 12, theme.ink, [4, 0, 0, 4]);
  brush.box(WIDTH / 2 - 67, HEIGHT - 13, 134, 5, theme.ink, 3);
}

/** Draws another app's screen, block under block. */
export default function drawScreen(context, brush, { blocks, theme: name, take }) {
  const theme = THEMES[name][take % THEMES[name].length];
  const page = { brush, theme, take, ...createPen(context, theme) };
  brush.at({ size: context.canvas.width / WIDTH }, () => {
    brush.wash(brush.down(0, HEIGHT, ...theme.paper));
    if (name === "chats") brush.box(0, 0, WIDTH, STATUS_BAR, "#ffffff");
    let y = STATUS_BAR;
    for (const [kind, ...texts] of blocks) {
      brush.at({ y }, () => (y += BLOCKS[kind]({ ...page, left: HEIGHT - y }, ...texts)));
    }
    drawSystemBars(page);
  });
}
