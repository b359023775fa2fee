/* The colours are those of the app's design tokens. */
:root {
  color-scheme: light dark;
  --primary: #2e7d32;
  --on-primary: #fff;
  --deep-green: #124820;
  --background: #f5f7f5;
  --surface: #fff;
  --inset: #eef6eb;
  --border: #d7e4d7;
  --heading: #183221;
  --text: #1b1b1b;
  --muted: #56615a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #81c784;
    --on-primary: #0b2410;
    --deep-green: #0e2a16;
    --background: #0f1611;
    --surface: #18221b;
    --inset: #1f2d23;
    --border: #2c3d31;
    --heading: #eaf4ec;
    --text: #e3e9e4;
    --muted: #a3b1a7;
  }
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('poppins-semibold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  align-content: start;
  justify-content: center;
  gap: 16px;
  min-height: 100vh;
  padding: 20px 16px 32px;
  background: linear-gradient(var(--deep-green) 220px, var(--background) 220px);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
.highlight,
.button {
  font-family: Poppins, system-ui, sans-serif;
  font-weight: 600;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  color: #fff;
  font-size: 1.25rem;
}

header img {
  padding: 5px;
  border-radius: 12px;
  background: #fff;
}

main {
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 28px rgb(13 22 16 / 14%);
}

.picture {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 17px;
  background: var(--inset);
  object-fit: cover;
}

.content {
  padding: 16px 12px 12px;
}

.label {
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

h1 {
  margin-top: 2px;
  color: var(--heading);
  font-size: 1.6rem;
  line-height: 1.25;
}

.scientific-name {
  color: var(--muted);
  font-style: italic;
}

.status {
  width: fit-content;
  margin-top: 8px;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--inset);
  color: var(--heading);
  font-size: 0.8125rem;
  font-weight: 600;
}

.description {
  margin: 12px 0 20px;
  white-space: pre-line;
}

.highlight {
  margin-bottom: 16px;
  padding: 12px;
  border: 2px dashed var(--border);
  border-radius: 16px;
  background: var(--inset);
  color: var(--heading);
  font-size: 1.75rem;
  letter-spacing: 0.08em;
  text-align: center;
  user-select: all;
}

.button {
  display: block;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  text-align: center;
  text-decoration: none;
}

.button + .button {
  margin-top: 8px;
  background: var(--inset);
  color: var(--primary);
}

.button:active {
  opacity: 0.85;
}

footer {
  padding: 0 16px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
