.window-layout {
  display: grid;
  grid-template: 'rail list main side' 100% / auto auto minmax(0, 1fr) auto;
  position: absolute;
  inset: 0;
}

.pane {
  display: flex;
  align-items: center;
  justify-content: center;
}

.pane-content {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.pane[data-pane='list'] {
  grid-area: list;
  width: clamp(340px, 24vw, 400px);
}

.pane[data-pane='main'] {
  grid-area: main;
}

.pane[data-pane='side'] {
  grid-area: side;
  width: clamp(340px, 27vw, 480px);
}

/* A hidden pane keeps its size, because a list loses its scroll position in `display: none`. */
.pane[inert] {
  visibility: hidden;
}

.pane[inert]:not([data-pane='main']) {
  position: absolute;
  height: 100%;
}

.signed-out .pane[data-pane='side'] {
  width: clamp(460px, 38vw, 640px);
  padding: 16px;
}

.signed-out .pane-content {
  max-width: 480px;
  border-radius: 28px;
}

/* A conversation row is inset, so that its highlight, hover and focus are rounded. */
[data-pane='list'] [aria-current] {
  margin: 4px 10px;
  padding: 8px 10px;
  border-radius: 20px;
}

[data-pane='list'] [aria-current='true'] {
  background-color: var(--control);
}
