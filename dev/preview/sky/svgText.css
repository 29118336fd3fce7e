/* On a phone, SVG text defaults to the system font. */
svg {
  font-family: -apple-system, Roboto, sans-serif;
}
