.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 22px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.button:hover:enabled {
  filter: brightness(0.95);
}
.button:disabled {
  opacity: 0.55;
  cursor: default;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  background: var(--danger);
  color: var(--on-primary);
}
.button.secondary {
  border-color: color-mix(in srgb, var(--primary) 35%, var(--surface));
  background: var(--surface);
  color: var(--primary);
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: var(--text-secondary);
}
.icon-button:hover {
  background: var(--background);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.plate {
  display: inline-block;
  padding: 1px 6px;
  border: 1.5px solid currentcolor;
  border-radius: 6px;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.5px;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 14px;
  font-weight: 500;
}
.notice svg {
  margin-top: 2px;
}
.toast {
  inset: auto auto 24px 50%;
  padding: 12px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--text);
  color: var(--background);
  font-weight: 500;
  translate: -50%;
}

.search {
  display: flex;
  flex: 1 1 240px;
  max-width: 320px;
  align-items: center;
  gap: 8px;
  height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text-secondary);
}
.search:focus-within {
  outline: 2px solid var(--primary);
}
.search input {
  flex: 1;
  min-width: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
}
::placeholder {
  color: var(--text-secondary);
}
.filter-select {
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}
.chips button {
  height: 36px;
  padding: 0 16px;
  border: 0;
  border-radius: 18px;
  background: none;
  color: var(--text-secondary);
  font-weight: 600;
}
.chips button[aria-pressed="true"] {
  background: var(--primary);
  color: var(--on-primary);
}

.table-card {
  overflow-x: auto;
  padding: 0;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
.drawer-section h3 {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-align: left;
  text-transform: uppercase;
}
th,
td {
  padding: 12px 16px;
}
td {
  max-width: 360px;
  border-top: 1px solid var(--border);
  overflow-wrap: break-word;
}
tr.clickable {
  cursor: pointer;
}
tr.clickable:hover,
tr.clickable:focus-within {
  background: color-mix(in srgb, var(--primary) 5%, var(--surface));
}
.row-button {
  max-width: 100%;
  padding: 0;
  border: 0;
  background: none;
  text-align: left;
}
.stacked-cell {
  display: grid;
  justify-items: start;
  gap: 2px;
}
.pager {
  justify-content: flex-end;
  color: var(--text-secondary);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 16px;
  text-align: center;
}
.empty-state p {
  max-width: 420px;
  color: var(--text-secondary);
}
.empty-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 20px;
}
.skeleton-rows {
  display: grid;
  gap: 12px;
}
.skeleton-rows div {
  height: 44px;
  border-radius: 14px;
  background: var(--border);
  opacity: 0.6;
}

.drawer {
  width: min(560px, 100%);
  max-width: none;
  height: 100dvh;
  max-height: none;
  margin-left: auto;
  padding: 0;
  border: 0;
  border-left: 1px solid var(--border);
  background: var(--background);
  color: inherit;
}
.drawer.wide {
  width: min(760px, 100%);
}
.drawer[open] {
  display: flex;
  flex-direction: column;
}
.drawer::backdrop {
  background: var(--scrim);
}
.drawer-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 12px 16px 24px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  overflow-wrap: anywhere;
}
.drawer-header .row {
  margin-top: 4px;
  color: var(--text-secondary);
}
.drawer-confirmation {
  padding: 12px 24px;
  font-weight: 600;
}
.drawer-confirmation span {
  flex: 1;
}
.drawer-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  overflow-y: auto;
  padding: 20px 24px 32px;
}
.drawer-section h3 {
  margin: 0 0 8px 4px;
}

.details {
  display: grid;
  gap: 8px;
}
.details > div {
  display: grid;
  grid-template-columns: 140px minmax(0, 1fr);
  gap: 12px;
}
.details dt {
  color: var(--text-secondary);
}
.details dd {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.timeline {
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  display: grid;
  margin-left: 6px;
  padding: 0 0 16px 20px;
  border-left: 2px solid var(--border);
  line-height: 1.3;
}
.timeline li::before {
  position: absolute;
  top: 0;
  left: -8px;
  width: 14px;
  height: 14px;
  border-radius: 7px;
  background: var(--success);
  content: "";
}
.timeline li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
.timeline li:last-child::before {
  background: var(--primary);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > label,
.field legend {
  padding: 0;
  font-weight: 600;
}
.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--surface);
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid="true"] {
  border-color: var(--danger);
}
.field small:empty {
  display: none;
}
.field-error {
  color: var(--danger);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  padding-right: 12px;
}
.checkbox input {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
