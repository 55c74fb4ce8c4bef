/* Text fields as on a phone: no focus ring, and a multiline field grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
