/* Also built as /console/fonts.css, for the server's invite and reset pages. */
@import '@fontsource-variable/geist';
@import '@fontsource/cormorant-garamond/700.css';
