@import "../fonts.css";

:root {
  --background: #12132b;
  --surface: #1d1f42;
  --control: #2e3163;
  --text: #ececff;
  --muted: #adaed3;
  --accent: #bfc1ff;
  --on-accent: #14166b;
  color: var(--text);
  background: var(--background);
  font:
    14px/1.4 "Nunito-SemiBold",
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
h1,
h2,
strong,
.time,
.primary {
  font-family: "Nunito-ExtraBold", sans-serif;
}
h1 {
  font-size: 22px;
}
h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
h1 span,
.time span,
.mail span,
.hint,
.switches span,
dt {
  color: var(--muted);
  font:
    13px/1.4 "Nunito-SemiBold",
    sans-serif;
}
button {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  color: inherit;
  background: var(--control);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
button:hover {
  filter: brightness(1.15);
}
button:disabled {
  opacity: 0.6;
  cursor: progress;
}
.primary,
button[aria-pressed="true"] {
  color: var(--on-accent);
  background: var(--accent);
}
.preview {
  display: grid;
  grid-template-columns: 340px minmax(720px, 1fr);
  height: 100vh;
}
.sidebar,
.sidebar fieldset {
  display: flex;
  flex-direction: column;
  gap: 22px;
}
.sidebar {
  padding: 20px;
  overflow-y: auto;
  background: var(--surface);
}
.sidebar fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.sidebar section,
.device {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.buttons button {
  flex: auto;
}
.compact button,
.segments button,
.device header button {
  padding: 3px 9px;
  font-size: 12px;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 12px;
  align-items: baseline;
  overflow-wrap: anywhere;
}
.time {
  font-size: 28px;
  font-variant-numeric: tabular-nums;
  line-height: 1;
}
.error,
.utterance,
.mail {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--background);
  overflow-wrap: anywhere;
}
.error {
  color: #6b4600;
  background: #ffebc7;
}
.mail summary {
  cursor: pointer;
}
.mail span {
  display: block;
}
.mail p {
  margin: 8px 0;
  white-space: pre-wrap;
}
/* The columns are proportioned so that both screens have the same height. */
.devices {
  display: grid;
  grid-template-columns: minmax(0, 2.95fr) minmax(0, 1fr);
  gap: 24px;
  max-width: 1680px;
  padding: 20px 24px;
  overflow-y: auto;
}
.device header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.bezel {
  padding: 10px;
  border-radius: 28px;
  background: #05050f;
  box-shadow: 0 0 0 1.5px var(--control);
}
.screen {
  position: relative;
  overflow: clip;
  border-radius: 18px;
  background: #fbf9ff;
}
.screen iframe {
  position: absolute;
  border: 0;
  transform-origin: 0 0;
}
.cover {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 12px;
  place-content: center;
  justify-items: center;
  padding: 16px;
  background: #262a63;
  text-align: center;
}
.cover strong {
  font-size: 20px;
}
.cover.dark {
  color: var(--muted);
  background: #000;
}
.switches {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 18px;
  padding: 4px;
}
.segments {
  flex-wrap: wrap;
  display: flex;
  gap: 2px;
  margin-top: 2px;
}
