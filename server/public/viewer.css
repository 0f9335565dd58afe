body {
  background: var(--fill);
}
main {
  max-width: 900px;
  padding: 12px;
}
canvas,
img {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  box-shadow: var(--shadow);
}
