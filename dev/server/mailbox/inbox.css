:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #0b1020);
  --surface: light-dark(#ffffff, #141a2b);
  --border: light-dark(#e2e8f0, #27304a);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-secondary: light-dark(#526077, #9aa5bd);
  --link: light-dark(#1d4ed8, #7db4fb);
  --link-tint: light-dark(#eff6ff, #17254a);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-tint: light-dark(#fee2e2, #421b24);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-size: 15px;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

header,
main {
  padding: 24px max(16px, 50% - 380px);
}

header {
  border-radius: 0 0 20px 20px;
  background: linear-gradient(135deg, #2563eb, #1d4ed8, #1e3a8a);
  color: #ffffff;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 22px;
}

h2 {
  font-size: 17px;
}

main {
  display: grid;
  gap: 12px;
}

main p {
  color: var(--text-secondary);
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.empty {
  padding: 48px 16px;
  text-align: center;
}

label {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
  cursor: pointer;
}

label:has(:checked) {
  background: var(--danger-tint);
  color: var(--danger);
}

input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--danger);
}

pre {
  margin: 12px 0 0;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font: inherit;
  white-space: pre-wrap;
}

a {
  display: inline-block;
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--link-tint);
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
