.claim-marks {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.claim-panel:not([hidden]) {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.claim-next-action {
  font-size: 20px;
  font-weight: 600;
}
.claim-list {
  padding: 0;
  list-style: none;
}

.claim-photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.claim-photo {
  display: grid;
  flex: none;
  gap: 4px;
  font-size: 13px;
  font-weight: 500;
  text-decoration: none;
}
.claim-photo img {
  width: 156px;
  height: 117px;
  border-radius: 14px;
  background: var(--border);
  object-fit: cover;
}

.claim-document {
  display: flex;
  align-items: flex-start;
  gap: 16px;
}
.claim-document > .stack {
  flex: 1;
  min-width: 0;
}

.claim-message {
  align-self: flex-start;
  max-width: 80%;
  padding: 10px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
}
.claim-message.outgoing {
  align-self: flex-end;
  border-radius: 16px 16px 4px;
  background: color-mix(in srgb, var(--primary) 14%, var(--surface));
}
