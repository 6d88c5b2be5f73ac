/* A phone draws no focus ring around an input and no scroll bar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

dialog {
  width: min(320px, 80vw);
  padding: 20px;
  border: 0;
  border-radius: 14px;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

dialog h2 {
  margin: 0 0 12px;
  font-size: 17px;
}

dialog h3 {
  margin: 0;
  color: #666;
  font-size: 12px;
}

dialog p {
  max-height: 160px;
  margin: 0 0 12px;
  overflow: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

dialog button {
  min-height: 44px;
  margin: 4px 8px 0 0;
  padding: 0 16px;
  font: inherit;
}
