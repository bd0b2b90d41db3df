// A room's week, for display. features/planning/exportProgramPdf.ts builds `data`, without children's names.
#import "theme.typ": *
#import "reportHeading.typ": report-heading

#let outcome-line(outcome) = text(size: 8.5pt)[#text(weight: 700, fill: colors.primary, outcome.code) #outcome.title]

#let follow-up-card(follow-up) = block(width: 100%, fill: colors.muted, radius: 8pt, inset: 11pt, spacing: 6pt, {
  set par(spacing: 0.95em)
  par(text(size: 11.5pt, weight: 700, follow-up.title))
  if follow-up.notes != "" { par(follow-up.notes) }
  follow-up.outcomes.map(outcome => par(outcome-line(outcome))).join()
})

#let day-cells(day) = (
  pad(y: 6pt, display-text(12pt, day.label.replace(" ", "\n", count: 1))),
  if day.followUps.len() == 0 {
    pad(y: 7pt, caption-text[No follow-up planned])
  } else {
    day.followUps.map(follow-up-card).join()
  },
)

#show: page-layout.with(title: "Weekly program: " + data.subjectName, service-name: data.serviceName)
#set text(size: 10pt)
#set par(leading: 0.6em)

#report-heading[Weekly program]

#table(
  columns: (34mm, 1fr),
  stroke: (_, _) => (top: 0.5pt + colors.border),
  inset: (x, _) => (y: 9pt, left: 0pt, right: if x == 0 { 16pt } else { 0pt }),
  ..data.days.map(day-cells).flatten(),
)
