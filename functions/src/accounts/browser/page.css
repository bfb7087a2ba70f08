/* The colour variables and the font are the app's own; buildSignInPage.ts adds them. */

:root {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    500 100%/1.45 Vaaro,
    system-ui,
    sans-serif;
}

/* Baloo's letters are smaller than Nunito's at the same font size. */
:root:not(:lang(en)) {
  font-size: 106.25%;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: 16px 20px 24px;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
  color: var(--primaryText);
  font-size: 1.5rem;
  font-weight: 800;
}

header::before {
  content: '';
  width: 36px;
  height: 36px;
  background: var(--primary);
  mask-image: url('@assets/notification-icon.png');
  mask-size: contain;
}

.icon {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile {
  width: 72px;
  height: 72px;
  margin: 48px 0 20px;
  padding: 16px;
  border-radius: 24px;
  background: var(--primaryTint);
  color: var(--primaryText);
}

.icon-tile .icon {
  width: 40px;
  stroke-width: 1.7;
}

.notice {
  margin-top: 16vh;
  text-align: center;
}

.notice .icon-tile {
  margin: 0 auto 32px;
  transform: scale(1.3);
}

.invalid-link .icon-tile {
  background: var(--errorTint);
  color: var(--errorText);
}

/* On a short screen, the field and its button must stay above the keyboard. */
@media (max-height: 700px) {
  #phone-step .icon-tile,
  #email-step .icon-tile,
  #code-step .icon-tile {
    display: none;
  }
}

h1 {
  outline: none;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.35;
}

.message {
  margin: 4px 0 20px;
  color: var(--textMuted);
}

strong {
  display: inline-block;
  color: var(--text);
  overflow-wrap: anywhere;
}

label {
  display: block;
  margin-bottom: 6px;
  color: var(--textMuted);
  font-size: 0.9rem;
  font-weight: 800;
}

input,
.phone-field span {
  font: inherit;
  font-size: 1.25rem;
  font-weight: 800;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 8px 16px;
  border: 1px solid var(--inputBorder);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
}

input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--errorText);
  outline-color: var(--errorText);
}

.phone-field {
  position: relative;
  display: flex;
  align-items: center;
}

.phone-field span {
  position: absolute;
  padding: 0 0.55em 0 16px;
  border-right: 1px solid var(--inputBorder);
  color: var(--textMuted);
  pointer-events: none;
}

.phone-field input {
  padding-left: calc(16px + 3em);
}

#code-input {
  font-size: 1.75rem;
  letter-spacing: 0.4em;
  text-align: center;
}

[role='alert']:not(:empty) {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--errorTint);
  color: var(--errorText);
  font-size: 0.9rem;
  font-weight: 800;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  padding: 4px 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--primaryText);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}

button.primary {
  margin-top: 16px;
  background: var(--primary);
  color: var(--onPrimary);
}

button.secondary {
  background: var(--primaryTint);
}

button:active {
  opacity: 0.7;
}

button:disabled {
  color: var(--textMuted);
  font-weight: 500;
  cursor: default;
}

button[aria-busy] .icon {
  display: none;
}

button[aria-busy]::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 3px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotation 0.9s linear infinite;
}

@keyframes rotation {
  to {
    transform: rotate(1turn);
  }
}

.methods {
  margin-top: 28px;
  border-top: 1px solid var(--border);
}

.methods::before {
  content: attr(data-label);
  display: table;
  margin: -0.75em auto 16px;
  padding: 0 12px;
  background: var(--background);
  color: var(--textMuted);
}

.methods:not(:has(button:not([hidden]))) {
  display: none;
}

small {
  display: block;
  margin-top: 20px;
  color: var(--textMuted);
  font-size: 0.85rem;
}

/* The notice under the phone form names reCAPTCHA in place of its floating badge. */
.grecaptcha-badge {
  visibility: hidden;
}
