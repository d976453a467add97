.feedback-excerpt {
  display: -webkit-box;
  max-width: 70ch;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
