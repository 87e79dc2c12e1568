:root {
  color-scheme: light dark;
  --page: #fbf9ff;
  --card: #ffffff;
  --text: #1f2044;
  --muted: #55567a;
  --outline: #dadcf7;
  --primary: #4f54b4;
  --on-primary: #ffffff;
  --container: #e1e0ff;
  --danger: #b3261e;
  --warning: #ffebc7;
  --on-warning: #6b4600;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1b1b1f;
    --card: #25252c;
    --text: #e5e1ec;
    --muted: #bdbacb;
    --outline: #45454f;
    --primary: #bfc1ff;
    --on-primary: #14166b;
    --container: #262a63;
    --danger: #ffb4ab;
    --warning: #523a0c;
    --on-warning: #ffe3b0;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: linear-gradient(var(--container), var(--page) 320px) no-repeat var(--page);
  color: var(--text);
  font: 1rem/1.55 Nunito, ui-rounded, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
footer {
  max-width: 32rem;
  margin: 0 auto;
  padding: 16px;
}
.document > * {
  max-width: 44rem;
}
header {
  padding: 24px 16px 0;
  font-size: 1.25rem;
  font-weight: 800;
  text-align: center;
}
.robot {
  display: block;
  width: 104px;
  margin: 0 auto;
}
section {
  margin-bottom: 16px;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
}
section > :last-child {
  margin-bottom: 0;
}
h1,
h2 {
  margin: 0 0 12px;
  font-size: 1.6rem;
  font-weight: 800;
  line-height: 1.25;
}
h2 {
  font-size: 1.15rem;
}
p,
ul,
ol,
dd {
  margin: 0 0 16px;
}
ul,
ol {
  padding-left: 24px;
}
li + li {
  margin-top: 8px;
}
dt,
label,
legend {
  font-weight: 700;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.9rem;
  font-weight: 400;
}
.button {
  display: block;
  width: 100%;
  margin: 16px 0 12px;
  padding: 14px 24px;
  border: 0;
  border-radius: 32px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.secondary {
  background: var(--container);
  color: var(--text);
}
.button.danger {
  background: var(--danger);
  color: var(--card);
}
.field {
  width: 100%;
  margin-top: 4px;
  padding: 12px 16px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}
fieldset {
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
.choice {
  display: flex;
  gap: 12px;
  margin-top: 8px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--container);
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 2px 0;
  accent-color: var(--primary);
}
.error {
  margin: 8px 0;
  color: var(--danger);
  font-weight: 700;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning);
  color: var(--on-warning);
}
footer {
  padding-top: 0;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 12px 8px;
}
