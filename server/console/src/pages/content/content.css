.content-image {
  width: 100%;
  max-width: 360px;
  aspect-ratio: 16 / 9;
  border-radius: 14px;
  object-fit: cover;
}
.content-title {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.content-image-input::file-selector-button {
  margin-right: 12px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
