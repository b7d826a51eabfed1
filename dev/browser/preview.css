/* As on a phone: multiline inputs grow, and fields draw their own focus state. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* Wider than a tablet: centre the app at phone size. */
@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #7a8090;
  }

  #root {
    flex: none;
    width: 390px;
    height: min(844px, 100%);
    overflow: hidden;
    border-radius: 24px;
  }
}
