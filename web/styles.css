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

* {
  scrollbar-width: thin;
  scrollbar-color: var(--pressed) transparent;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

/* A text field shows focus on the rounded element around it. */
:is(input, textarea):focus-visible {
  outline: none;
}

.actions-trigger {
  display: none;
}

@media (hover: hover) {
  textarea[class*='rounded']:focus-visible,
  [class*='rounded']:has(> input[class*='flex-1']:focus-visible) {
    outline: 1px solid var(--primary);
    outline-offset: -1px;
  }

  :is(button, [role='button'], [role='tab'], [role='radio']):not([aria-disabled='true']):hover {
    filter: brightness(1.15);
  }

  /* Rows, which change their background while pressed. Their list would clip an outer outline. */
  [class*='active:bg-'] {
    outline-offset: -2px;
  }

  [class*='active:bg-']:not([aria-current='true']):hover {
    background-image: linear-gradient(var(--card), var(--card));
  }

  .actions-trigger {
    display: flex;
    opacity: 0;
  }

  :is(:hover, :focus-visible) > .actions-trigger,
  .actions-trigger:has(:focus-visible) {
    opacity: 1;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: panel-entry 120ms ease-out;
  }

  .bottom-sheet {
    animation: bottom-sheet-entry 200ms ease-out;
  }
}

@keyframes bottom-sheet-entry {
  from {
    translate: 0 100%;
  }
}

@keyframes panel-entry {
  from {
    scale: 0.96;
  }
}

/* The tab navigator leaves an unselected tab behind the selected one, where Tab would reach it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
