:root {
  --background: #f4f6fb;
  --header-gradient: #bfd6ff99;
  --surface: #fff;
  --surface-raised: #e9edf5;
  --border: #1018281a;
  --text: #101828;
  --text-secondary: #566175;
  --primary: #2563eb;
  --accent: #1d4ed8;
  --accent-soft: #dbe8fe;
  --warning-soft: #fef1c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1020;
    --header-gradient: #1d3a8a80;
    --surface: #161d2f;
    --surface-raised: #222b40;
    --border: #ffffff17;
    --text: #f8fafc;
    --text-secondary: #a0adc2;
    --accent: #6cacfb;
    --accent-soft: #1a2d50;
    --warning-soft: #382f1c;
  }
}

* {
  box-sizing: border-box;
}

html {
  min-height: 100%;
  background: linear-gradient(var(--header-gradient), transparent 300px) no-repeat var(--background);
}

body {
  max-width: 600px;
  margin: 0 auto;
  padding: 0 16px 32px;
  color: var(--text);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 16px 0;
}

h1 {
  margin: 16px 0 8px;
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  margin: 24px 0 4px;
  font-size: 1.0625rem;
}

p {
  margin: 8px 0;
}

a {
  color: var(--accent);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand svg {
  width: 36px;
  height: 36px;
  border-radius: 9px;
}

.languages {
  display: flex;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
}

.languages a {
  min-width: 44px;
  padding: 0 9px;
  border: 3px solid transparent;
  border-radius: 22px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 38px;
  text-align: center;
  text-decoration: none;
}

.languages [aria-current] {
  background: var(--accent-soft) padding-box;
  color: var(--accent);
}

.card {
  overflow: hidden;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.button {
  display: block;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}
