/* A phone draws no focus ring around an input and no scroll bar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* The size and shape of a phone's switch. react-native-web styles a track and a thumb inline, before the input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.5;
}

div:has(> input[role='switch']) > :first-child {
  height: 100%;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #fff !important;
  box-shadow: 0 2px 4px rgb(0 0 0 / 20%) !important;
}

div:has(+ input[role='switch']:checked) {
  margin-left: -29px !important;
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
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 22px;
  background: #e9e9ee;
  font: inherit;
}
