html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: hidden;
  background: #fcf9f4;
}
#root {
  display: flex;
}
/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}
/* A phone keeps a covered screen laid out. With no size, a FlashList would mount all its rows. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* What the phone's system draws over the app. */
.system {
  box-sizing: border-box;
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  outline: 0;
  background: #f4f4f6;
  color: #1c1c1e;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: center;
}
.system::backdrop {
  background: #0007;
}
.system h2 {
  margin: 20px 18px 6px;
  font-size: 17px;
}
.system p {
  margin: 0 18px 18px;
  overflow-wrap: anywhere;
}
.system button {
  display: block;
  width: 100%;
  min-height: 46px;
  border: 0;
  border-top: 1px solid #d4d4d9;
  background: none;
  color: #0b5fcc;
  font: inherit;
  font-size: 16px;
  cursor: pointer;
  outline-offset: -3px;
}
.system button:active {
  background: #0001;
}
.system.sheet {
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  border-radius: 16px 16px 0 0;
}
.system.page {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  border-radius: 0;
  align-content: center;
}
.system.page button {
  width: calc(100% - 36px);
  margin: 18px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
.system.home {
  background: linear-gradient(160deg, #274472, #7a4a7d 60%, #b5566a);
  color: #fff;
}
.system fieldset {
  margin: 18px;
  padding: 0;
  border: 0;
  text-align: left;
}
.system legend {
  padding: 6px 14px;
  color: #55555c;
}
.system fieldset label {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 46px;
  margin-bottom: 1px;
  padding: 0 14px;
  background: #fff;
  font-size: 16px;
}
.system .pictures {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px;
  max-height: 55vh;
  margin: 0 12px 16px;
  overflow-y: auto;
}
.system .pictures img {
  display: block;
  width: 80px;
  height: 80px;
  border-radius: 6px;
  object-fit: cover;
}
.system .pictures label {
  position: relative;
}
.system .pictures input {
  position: absolute;
  right: 2px;
  bottom: 2px;
  width: 20px;
  height: 20px;
}
