:root {
  --ink: #4a372e;
  --soft: #755b4f;
  --chip: #efe5dd;
  --accent: #b04f5b;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  gap: 36px;
  align-items: safe center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  padding: 16px;
  background: #f3ebe2;
  color: var(--ink);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
a {
  color: var(--accent);
}
:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 1px;
}

#phone {
  position: sticky;
  top: max(16px, 50vh - 445px);
  flex: none;
  align-self: flex-start;
  padding: 0 10px 14px;
  border-radius: 38px;
  background: #241b17;
  box-shadow: 0 18px 40px #4a372e44;
}
#phone iframe {
  display: block;
  width: 390px;
  height: clamp(480px, 100vh - 78px, 844px);
  border: 0;
  border-radius: 14px 14px 24px 24px;
  background: #fcf9f4;
}
#status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 32px;
  padding: 0 24px;
  color: #fcf9f4;
  font-size: 12px;
  font-weight: 600;
}

main {
  display: grid;
  flex: 0 1 680px;
  grid-template-columns: repeat(auto-fit, minmax(min(310px, 100%), 1fr));
  gap: 12px;
}
header {
  grid-column: 1 / -1;
  padding: 0 4px;
}
#note,
legend,
small,
ul:empty::before {
  color: var(--soft);
}
.column,
main section,
ul {
  display: grid;
  gap: 8px;
  align-content: start;
}
.column {
  gap: 12px;
}
main section {
  padding: 14px 16px 16px;
  border-radius: 18px;
  background: #fffefe;
  box-shadow: 0 1px 3px #4a372e22;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.row > * {
  flex: auto;
}

button,
.button,
input[type="datetime-local"] {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--chip);
  color: inherit;
  font: inherit;
  text-align: center;
  cursor: pointer;
}
button:hover,
.button:hover {
  background: #e8d8cc;
}
button:active,
.button:active {
  background: #e3a7ad;
}
button[data-question] {
  color: #9c3f4b;
}
label {
  position: relative;
}
label input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 3px;
  padding: 0;
  font-size: 12px;
}
.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--chip);
}
.segments label {
  flex: auto;
  padding: 5px 4px;
  border-radius: 8px;
  text-align: center;
}
.segments label:has(:checked) {
  background: var(--accent);
  color: #fff;
}
.segments label:has(:disabled) {
  opacity: 0.4;
}

ul {
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty);
}
li {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  overflow-wrap: anywhere;
}
li button {
  flex: 1;
  text-align: left;
}
li small {
  display: block;
}
li code {
  flex: none;
  color: var(--soft);
  font:
    600 16px ui-monospace,
    monospace;
  user-select: all;
}
li:first-child code {
  color: var(--accent);
  font-size: 24px;
}
