.shell {
  display: grid;
  grid-template-columns: 220px minmax(0, 1fr);
  min-height: 100vh;
}
.skip-link {
  position: absolute;
  z-index: 2;
  top: -60px;
  left: 12px;
  padding: 12px;
  border-radius: 14px;
  background: var(--surface);
}
.skip-link:focus {
  top: 12px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 20px 12px 12px;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.sidebar .brand {
  padding: 0 8px;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  overflow: auto;
  padding: 4px;
  margin: -4px;
}
.sidebar nav a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 14px;
  color: var(--text-secondary);
  font-weight: 500;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--background);
}
.sidebar nav a.active {
  background: color-mix(in srgb, var(--primary) 12%, var(--surface));
  color: var(--primary);
  font-weight: 600;
}
.sidebar .count {
  min-width: 24px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}
.sidebar .staff {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0 0 8px;
  border-top: 1px solid var(--border);
}
.sidebar .staff div {
  display: grid;
}
.sidebar .staff div > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand img {
  width: 40px;
  height: 40px;
}
.brand div {
  display: grid;
  line-height: 1.2;
}
.brand strong {
  font-size: 20px;
  font-weight: 700;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1400px;
  padding: 24px 32px 32px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-header p {
  margin-top: 4px;
  color: var(--text-secondary);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: var(--summary);
}
.sign-in .card {
  gap: 20px;
  width: min(400px, 100%);
  padding: 32px;
  border-radius: 20px;
}
.sign-in .button {
  flex: 1;
}

@media (width <= 1024px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar nav {
    order: 1;
    flex: 1 0 100%;
    flex-flow: row wrap;
  }
  .sidebar nav a {
    gap: 6px;
  }
  .sidebar nav svg {
    display: none;
  }
  .sidebar .staff {
    gap: 8px;
    padding: 0;
    border: 0;
  }
  .page {
    padding: 20px 16px;
  }
  .optional {
    display: none;
  }
}
