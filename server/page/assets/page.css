:root {
  --page: #fcf9f4;
  --card: #fffefe;
  --band: #e3a7ad;
  --chip: #efe5dd;
  --text: #4a372e;
  --second-text: #755b4f;
  --outline: #9c8478;
  --action: #b04f5b;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
  background: var(--page);
  color: var(--text);
  font-family: "Inter Variable", system-ui, sans-serif;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 12px 20px;
  border-radius: 0 0 20px 20px;
  background: var(--band);
  font:
    700 2.25rem/1 Caveat,
    cursive;
}

main {
  flex: 1;
  width: 100%;
  max-width: 440px;
  margin: 0 auto;
  padding: 24px 30px 12px;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

a,
button,
input {
  color: inherit;
  font: inherit;
  text-decoration: none;
}

a,
button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  text-align: center;
  cursor: pointer;
}

a:active,
button:active,
[aria-busy="true"] button {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.lead {
  margin-top: 6px;
  color: var(--second-text);
}

.lead strong {
  display: block;
  color: var(--text);
  font-weight: 600;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  color: var(--second-text);
  font-size: 0.875rem;
}

nav a {
  padding: 0 14px;
  border-radius: 18px;
}

nav [aria-current="true"] {
  color: var(--text);
  font-weight: 700;
}

.tabs {
  margin-top: 18px;
  padding: 3px;
  border-radius: 21px;
  background: var(--chip);
}

.tabs a {
  flex: 1 1 6rem;
}

.tabs [aria-current="true"] {
  background: var(--card);
  box-shadow: 0 1px 2px rgb(74 55 46 / 20%);
}

label {
  display: block;
  margin: 18px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 50px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--card);
  font-size: 1.125rem;
}

input::placeholder {
  color: #877064;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid="true"] {
  border-color: var(--action);
  outline-color: var(--action);
}

#code {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: 6px;
  text-align: center;
}

#note:not(:empty) {
  margin-top: 8px;
  color: var(--second-text);
  font-size: 0.875rem;
}

#note[role="alert"] {
  color: var(--action);
  font-weight: 600;
}

[role="status"] {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--chip);
  font-size: 0.875rem;
}

.button {
  width: 100%;
  min-height: 50px;
  margin-top: 20px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--action);
  color: #fff;
  font-weight: 600;
}

.link {
  color: var(--action);
  font-weight: 600;
}

[role="status"] .link {
  justify-content: flex-start;
  margin-bottom: -8px;
  color: inherit;
  text-decoration: underline;
}

.other-ways {
  display: grid;
  margin-top: 12px;
}

.promise {
  margin-top: 18px;
  color: var(--second-text);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

footer {
  padding: 0 8px 16px;
}
