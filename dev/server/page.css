html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
main {
  display: flex;
}

/* The app draws its own focused border, as on a phone. */
input,
textarea {
  outline: none;
}

.preview {
  flex: 1;
  display: flex;
  align-items: safe center;
  justify-content: center;
  gap: 48px;
  overflow: auto;
  padding: 16px;
  background: #1d1510;
  color: #f7ebdc;
  font: 14px Geist-Regular;
}
.preview iframe {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 48px);
  border: 8px solid #413126;
  border-radius: 32px;
}
.preview aside {
  width: 400px;
  max-height: 100%;
  overflow: auto;
}
.preview h1 {
  margin: 0;
  font: 28px SpaceGrotesk-SemiBold;
}
.preview h2 {
  margin: 16px 0 8px;
  color: #c9b29b;
  font: 11.5px GeistMono-Medium;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}
.preview button {
  margin: 0 6px 6px 0;
  padding: 7px 11px;
  border: 1px solid #413126;
  border-radius: 99px;
  background: #2a1f18;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.preview button[aria-pressed='true'] {
  background: #e8a962;
  color: #2a1808;
}
.preview img {
  width: 108px;
  border-radius: 8px;
}
.preview pre {
  max-height: 140px;
  margin: 0;
  overflow: auto;
  color: #c9b29b;
  font: 12px GeistMono-Medium;
}
