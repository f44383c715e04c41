@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.woff2');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.woff2');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('/fonts/Manrope-Bold.woff2');
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url('/fonts/Manrope-ExtraBold.woff2');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('/fonts/MaterialIcons.woff2');
}

/* A text field shows focus through its container's border. */
input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* The stack hides a covered screen with `display: none`, in which a list loses its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
