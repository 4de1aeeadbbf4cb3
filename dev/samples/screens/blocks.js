import { along } from "../createBrush.js";
import drawScene from "../scenes/index.js";

export const [WIDTH, HEIGHT] = [390, 845];
const [LEFT, MIDDLE, RIGHT] = [20, WIDTH / 2, WIDTH - 20];
const STAR =
  "M0,-8 L2.4,-2.8 L8,-2.2 L3.8,1.6 L5,7.2 L0,4.4 L-5,7.2 L-3.8,1.6 L-8,-2.2 L-2.4,-2.8 Z";

const paragraph =
  (style, above, below) =>
  ({ write, theme }, text) =>
    above +
    write(text, {
      x: style.align ? MIDDLE : LEFT,
      y: above,
      ...style,
      color: theme[style.color ?? "ink"]
    }) +
    below;

const pair =
  (style) =>
  ({ brush, write, theme }, label, value) => {
    write(label, { x: LEFT, y: 8, ...style });
    write(value, { x: RIGHT, y: 8, align: "right", ...style, bold: true });
    brush.box(LEFT, 38, RIGHT - LEFT, 1, `${theme.ink}14`);
    return 39;
  };

const bubble =
  (isMine) =>
  ({ brush, write, measure }, text) => {
    const style = { size: 16, width: 250 };
    const { width, height } = measure(text, style);
    const x = isMine ? RIGHT - width - 22 : LEFT - 6;
    brush.box(
      x,
      12,
      width + 28,
      height + 20,
      isMine ? "#e1fbc9" : "#ffffff",
      isMine ? [18, 18, 4, 18] : [18, 18, 18, 4]
    );
    return write(text, { ...style, x: x + 14, y: 22 }) + 32;
  };

const backArrow = ({ brush, theme }) => brush.line("M29,15 l-8,8 l8,8", theme.accent, 2.4);

/** Each draws itself at the origin and returns its height. `page.left` is the room below it. */
export const BLOCKS = {
  title: paragraph({ size: 23, bold: true }, 14, 2),
  heading: paragraph({ size: 17, bold: true }, 14, 0),
  meta: paragraph({ size: 14, color: "soft" }, 2, 2),
  text: paragraph({}, 10, 8),
  price: paragraph({ size: 26, bold: true, color: "accent" }, 4, 2),
  banner: paragraph({ size: 28, bold: true, align: "center" }, 8, 0),
  caption: paragraph({ size: 16, color: "soft", align: "center" }, 4, 22),
  row: pair({}),
  total: pair({ size: 18, bold: true }),
  in: bubble(false),
  out: bubble(true),

  bar(page, title) {
    backArrow(page);
    page.write(title, { x: MIDDLE, y: 11, size: 17, bold: true, align: "center" });
    return 50;
  },
  contact(page, name, status) {
    const { brush, write, theme } = page;
    brush.box(0, 0, WIDTH, 56, "#ffffff");
    backArrow(page);
    brush.at({ x: RIGHT - 42, y: 3 }, () =>
      brush.inside("M0,21 a21,21 0 0 1 42,0 a21,21 0 0 1 -42,0", () =>
        drawScene(brush, { width: 42, height: 42 }, { scene: "cat", take: page.take })
      )
    );
    write(name, { x: 56, y: 2, size: 17, bold: true });
    write(status, { x: 56, y: 25, size: 14, color: theme.accent });
    return 70;
  },
  picture({ brush, take }, scene) {
    drawScene(brush, { width: WIDTH, height: 290 }, { scene, take });
    return 290;
  },
  map({ brush, theme, take }) {
    brush.inside(`M0,0 H${WIDTH} V370 H0 Z`, () =>
      brush.at({ x: MIDDLE, y: 190 }, () => {
        brush.wash("#fbfaf6");
        brush.at({ angle: 18 + take * 37 }, () => {
          along(-320, 320, 72, (x, column) =>
            along(-320, 320, 56, (y, row) =>
              brush.box(x, y, 64, 48, (column * 3 + row * 5) % 7 ? "#ece7dc" : "#c9e6bd", 5)
            )
          );
          brush.line("M-320,60 C-120,190 20,40 320,150", "#a9d6f0", 24);
          brush.line("M-320,-44 H320 M108,-320 V320", "#fbdc8e", 11);
        });
        brush.dot(0, 0, 40, `${theme.accent}22`);
        brush.shape("M0,0 C-40,-44 -22,-68 0,-68 C22,-68 40,-44 0,0", "#e2453c");
        brush.dot(0, -44, 9, "#ffffff");
      })
    );
    return 370;
  },
  rating({ brush, write, theme }, text) {
    brush.at({ x: LEFT + 8, y: 14 }, () => brush.shape(STAR, "#f5b324"));
    return write(text, { x: LEFT + 26, y: 4, size: 14, color: theme.soft }) + 8;
  },
  chips({ brush, write, measure, theme }, ...labels) {
    const style = { size: 14, bold: true, color: theme.accent };
    labels.reduce((x, label) => {
      const { width } = measure(label, style);
      brush.box(x, 8, width + 28, 32, `${theme.accent}16`, 16);
      write(label, { ...style, x: x + 14, y: 14 });
      return x + width + 36;
    }, LEFT);
    return 48;
  },
  tick({ brush, theme }) {
    brush.dot(MIDDLE, 80, 56, `${theme.accent}1c`);
    brush.dot(MIDDLE, 80, 40, theme.accent);
    brush.line(`M${MIDDLE - 17},81 l12,12 l22,-25`, "#ffffff", 6);
    return 150;
  },
  quote({ brush, write, theme }, text) {
    brush.at({ x: MIDDLE, y: 190 }, () => {
      brush.around(12, () => brush.shape("M0,-48 Q11,-32 0,-15 Q-11,-32 0,-48", theme.accent));
      brush.dot(0, 0, 8, theme.accent);
    });
    return (
      write(text, { x: MIDDLE, y: 280, size: 29, bold: true, align: "center", width: 320 }) + 310
    );
  },
  button({ brush, write, theme, left }, label) {
    brush.box(LEFT, left - 84, RIGHT - LEFT, 52, theme.accent, 14);
    write(label, {
      x: MIDDLE,
      y: left - 70,
      size: 17,
      bold: true,
      align: "center",
      color: theme.paper[0]
    });
    return 0;
  },
  input({ brush, write, theme, left }, hint) {
    brush.box(0, left - 84, WIDTH, 84, "#ffffff");
    brush.box(LEFT - 6, left - 72, 312, 40, "#f1f3f5", 20);
    write(hint, { x: LEFT + 12, y: left - 63, size: 16, color: theme.soft });
    brush.dot(RIGHT - 14, left - 52, 20, theme.accent);
    brush.shape(`M${RIGHT - 22},${left - 61} l20,9 l-20,9 l4,-9 Z`, "#ffffff");
    return 0;
  }
};
