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
