// The parts of a story that a single document and a portfolio share.
#import "theme.typ": colors, tones

#let type-tones = (
  learning_story: tones.violet,
  observation: tones.blue,
  daily_update: tones.amber,
  reflection: tones.rose,
  parent_input: tones.green,
)

#let outcome-card(outcome) = block(
  breakable: false,
  width: 100%,
  spacing: 6pt,
  fill: tones.green.fill,
  radius: 8pt,
  inset: (x: 12pt, y: 10pt),
  grid(
    columns: (24mm, 1fr),
    column-gutter: 8pt,
    text(size: 9.5pt, weight: 700, fill: colors.primary, outcome.code),
    text(size: 9.5pt, outcome.title),
  ),
)
