.policy-period {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.import-counts {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 12px;
}
.import-counts div {
  padding: 12px 16px;
  border-radius: 16px;
  font-weight: 600;
}
.import-counts dd {
  font-size: 24px;
  font-weight: 700;
}

.import-file::file-selector-button {
  margin-right: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
