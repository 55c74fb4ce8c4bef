/* Text fields as on a phone: no focus ring, and a multiline field grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout, as on a phone. Without one, its list loses its position. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
