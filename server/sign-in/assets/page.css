:root {
  color-scheme: light dark;
  --background: #ffffff;
  --card: #ffffff;
  --foreground: #0c0a09;
  --muted: #56565d;
  --outline: #8b8b94;
  --primary: #137537;
  --on-primary: #ffffff;
  --danger: #b91c1c;
  --primary-tint: 22 163 74;
  --danger-tint: 239 68 68;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c0a09;
    --card: #1c1917;
    --foreground: #f2f2f2;
    --muted: #a8a8b0;
    --outline: #78787f;
    --primary: #22c55e;
    --on-primary: #0c0a09;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 24px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.45 system-ui,
    -apple-system,
    Roboto,
    Arial,
    sans-serif;
}

main {
  width: 100%;
  max-width: 24rem;
  text-align: center;
  overflow-wrap: anywhere;
}

img {
  padding: 12px;
  border-radius: 20px;
  background: #137537;
}

h1 {
  margin: 12px 0 8px;
  font-size: clamp(1.6rem, 8vw, 1.9rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

p {
  color: var(--muted);
}

strong {
  display: block;
  margin-top: 2px;
  color: var(--primary);
}

form {
  display: flex;
  flex-direction: column;
  margin-top: 28px;
  text-align: left;
}

label {
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

input,
button {
  width: 100%;
  border-radius: 12px;
  font: inherit;
}

input,
.boxed span {
  min-height: 52px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
}

input {
  padding: 0 14px;
}

input::placeholder {
  color: var(--muted);
  opacity: 1;
}

[aria-invalid='true'],
[aria-invalid='true'] ~ span {
  --ring: var(--danger);
  border-color: var(--danger);
}

input:focus,
.boxed input:focus ~ .next {
  outline: 2px solid var(--ring, var(--primary));
  outline-offset: -1px;
}

.boxed {
  position: relative;
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 8px;
}

/* Clear rather than invisible: iOS offers no Paste on a field with no opacity. */
.boxed input,
.boxed input:focus {
  position: absolute;
  inset: 0;
  border: 0;
  outline: 0;
  background: none;
  color: transparent;
  caret-color: transparent;
}

.boxed input::selection {
  background: transparent;
  color: transparent;
}

.boxed input:autofill {
  opacity: 0.02;
}

.boxed span {
  display: grid;
  place-items: center;
  min-height: 56px;
  font-size: 1.5rem;
  font-weight: 700;
}

.hint {
  margin: 8px 0 20px;
  font-size: 0.8125rem;
}

.banner {
  margin: 12px 0 20px;
  padding: 10px 14px;
  border: 1px solid rgb(var(--tint) / 20%);
  border-radius: 12px;
  background: rgb(var(--tint) / 10%);
  font-size: 0.875rem;
  font-weight: 600;
}

.error {
  --tint: var(--danger-tint);
  color: var(--danger);
}

.success {
  --tint: var(--primary-tint);
  color: var(--primary);
}

button {
  min-height: 56px;
  margin-bottom: 12px;
  padding: 8px 16px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

button.quiet {
  min-height: 44px;
  margin: 0;
  background: none;
  color: var(--primary);
  font-size: 0.9375rem;
}

button:active,
button.busy {
  opacity: 0.7;
}

button:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}
