/* As on the phone, each weight is its own family. The full weight range prevents synthetic bold. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  font-weight: 100 900;
  src: url('/fonts/Inter-ExtraBold.ttf');
}

html {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: light-dark(#f4f5f7, #0b0c10);
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
  /* Selects the bold face of the Japanese fallback font instead of a synthetic one. */
  -webkit-locale: 'ja';
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* Gives react-native-web's small teal switch the shape of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background: #fff !important;
  }
  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}

.bundling-notice {
  margin: auto;
}

.desktop-frame {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: light-dark(#e6e8ec, #181b22);
}
.desktop-frame iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #000;
  border-radius: 56px;
}

.home-indicator {
  position: fixed;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #8a8f9c;
  pointer-events: none;
}

.test-logins {
  display: grid;
  gap: 8px;
  width: 264px;
  max-height: 80vh;
  overflow-y: auto;
  font-size: 13px;
}
.test-logins h2 {
  margin: 0 0 4px;
  font: 16px Inter-Bold;
}
.test-logins button {
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#fff, #2a2f3a);
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.test-logins strong {
  display: block;
  font: 15px/22px Inter-SemiBold;
}

.test-login-menu {
  position: fixed;
  top: 10px;
  left: 50%;
  translate: -50%;
}
.test-login-menu summary {
  width: max-content;
  margin: auto;
  padding: 7px 20px;
  border-radius: 15px;
  background: #000;
  color: #fff;
  font: 12px/16px Inter-SemiBold;
  list-style: none;
  cursor: pointer;
}
.test-login-menu .test-logins {
  margin-top: 8px;
  padding: 16px;
  border-radius: 20px;
  background: light-dark(#e6e8ec, #181b22);
  box-shadow: 0 8px 32px #0006;
}
