.share-stand-in {
  box-sizing: border-box;
  width: min(340px, 100vw - 24px);
  padding: 16px;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.share-stand-in::backdrop {
  background: rgb(0 0 0 / 60%);
}

.share-stand-in h2 {
  margin: 0 0 12px;
  font-size: 18px;
}

.share-stand-in img {
  display: block;
  max-height: 48vh;
  margin: 0 auto 12px;
  border-radius: 8px;
}

.share-stand-in p {
  white-space: pre-line;
}

.share-stand-in a {
  display: block;
}

.share-stand-in form {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}

.share-stand-in button {
  flex: 1;
  min-height: 44px;
  font: inherit;
}
