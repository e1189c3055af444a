:root {
  color-scheme: light dark;
}

body {
  background: rgb(var(--color-background));
  /* Manrope's narrow space almost vanishes where glyph positions are rounded to whole pixels. */
  text-rendering: geometricPrecision;
}

/*
 * Sizes each Text, which react-native-web gives dir="auto", as Yoga does on phones. By default CSS
 * keeps a flex item as wide as its longest word, which then overflows instead of breaking.
 */
:where([dir="auto"]:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* Manrope-Bold is bold by name only, so the system font that draws Arabic needs the weight. */
.font-strong:lang(ar) {
  font-family: Manrope-Bold, system-ui, "Noto Sans Arabic", sans-serif;
  font-weight: 700;
  font-synthesis: none;
}

/* A date or time input does not match :focus-visible while its picker button has the focus. */
body :focus-visible,
body input:focus-within {
  outline: 2px solid rgb(var(--color-brand));
  outline-offset: -2px;
}

/* The default margin clips "PM" in a narrow time input. */
input::-webkit-calendar-picker-indicator {
  margin-inline-start: 0;
}

body .bg-brand:focus-visible {
  outline-offset: 2px;
}

/* Tailwind's reset overrides placeholderTextColor with a grey of too little contrast. */
body :is(input, textarea)::placeholder,
body :is(input, textarea):placeholder-shown {
  color: rgb(var(--color-muted));
}

/* Containment keeps a change in one screen from laying out the others. */
#root .scene {
  contain: strict;
  outline: none;
}

/* Unlike visibility, this leaves the styles of all descendants as they are. */
.hidden-scene {
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .hidden-scene {
    visibility: hidden;
  }
}
