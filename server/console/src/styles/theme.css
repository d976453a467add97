:root {
  color-scheme: light dark;
  --background: #f0f4f8;
  --surface: #ffffff;
  --border: #e2e8f0;
  --field-border: #8793a3;
  --text: #0d0d0d;
  --text-secondary: #4a5565;
  --primary: #0055b3;
  --on-primary: #ffffff;
  --success: #04704f;
  --warning: #8a5300;
  --danger: #bb1818;
  --accent: #6b3fc4;
  --scrim: rgb(4 18 28 / 45%);
  --summary: linear-gradient(135deg, #0a1f3a, #0f2855, #14124a);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #121212;
    --border: #262626;
    --field-border: #62676f;
    --text: #f0f0f0;
    --text-secondary: #a0a6b0;
    --primary: #6bbde0;
    --on-primary: #04121c;
    --success: #3ddc97;
    --warning: #ffb300;
    --danger: #ff7a7a;
    --accent: #b79cff;
    --scrim: rgb(0 0 0 / 70%);
  }
}

.tone-neutral {
  --tone: var(--text-secondary);
}
.tone-primary {
  --tone: var(--primary);
}
.tone-success {
  --tone: var(--success);
}
.tone-warning {
  --tone: var(--warning);
}
.tone-danger {
  --tone: var(--danger);
}
.tone-accent {
  --tone: var(--accent);
}

[class*="tone-"] {
  color: var(--tone);
  background: color-mix(in srgb, var(--tone) 12%, var(--surface));
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    400 14px / 1.45 "Exo 2",
    sans-serif;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button {
  cursor: pointer;
}
a {
  color: var(--primary);
}
h1 {
  font-size: 28px;
  font-weight: 700;
  line-height: 1.2;
}
h2 {
  font-size: 20px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small {
  color: var(--text-secondary);
  font-size: 13px;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
main:focus-visible {
  outline: none;
}
