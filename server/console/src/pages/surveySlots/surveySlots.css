.week-strip {
  display: flex;
  align-items: center;
  gap: 8px;
}
.week-strip .day {
  display: grid;
  flex: 1;
  align-content: start;
  align-self: stretch;
  min-width: 0;
  min-height: 64px;
  padding: 10px 4px;
  border: 2px solid transparent;
  border-radius: 14px;
  background: var(--surface);
}
.week-strip .day[aria-pressed="true"] {
  border-color: var(--primary);
  color: var(--primary);
}

@media (width <= 1024px) {
  .week-strip {
    gap: 4px;
  }
  .week-strip .day {
    padding-inline: 0;
  }
  .week-strip small {
    font-size: 12px;
  }
}
