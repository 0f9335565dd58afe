* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 480px;
  margin: 0 auto;
  padding: 24px 20px 40px;
}
h1 {
  margin: 0 0 8px;
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  margin: 32px 0 4px;
  font-size: 1.25rem;
  font-weight: 600;
}
p {
  margin: 0 0 12px;
  color: var(--muted-on-fill);
}
dl {
  margin: 8px 0 20px;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
  border-bottom: 1px solid var(--hairline);
}
dt {
  flex: none;
  max-width: 60%;
  color: var(--muted);
}
dd {
  margin: 0;
  font-weight: 500;
  text-align: right;
}
button,
.button {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 12px;
  padding: 12px;
  border: 0;
  border-radius: var(--radius-field);
  background: linear-gradient(to right, var(--action), var(--action-end));
  color: var(--page);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.7;
}
.quiet {
  background: var(--fill);
  color: var(--ink);
}
.demo {
  padding: 4px;
  background: var(--warn-tint);
  color: var(--warn);
  font-size: 0.75rem;
  text-align: center;
}
