// The attendance register. features/reports/handlers.ts builds `data`; each line is a `RegisterLine`.
#import "theme.typ": *
#import "reportHeading.typ": report-heading

#let handover-cells(handover, verb) = if handover == none {
  (table.cell(colspan: 2, text(fill: tones.amber.text)[Not signed out]),)
} else {
  let companion = if handover.handoverName != "" [\ #text(size: 7.5pt, fill: colors.secondary)[#verb #handover.handoverName]]
  ([#strong(handover.time)#companion], handover.recordedBy)
}

#let line-cells(line) = (
  if data.listsChildren { line.childName } else { line.roomName },
  ..if line.absence == none {
    handover-cells(line.arrival, "Delivered by") + handover-cells(line.departure, "Collected by")
  } else {
    (text(fill: tones.rose.text)[Absent: #line.absence.reason], table.cell(colspan: 3, line.absence.recordedBy))
  },
)

#let day-rows(day) = (
  table.header(level: 2, table.cell(colspan: 5, fill: tones.green.fill, text(weight: 700, fill: colors.primary, day.label))),
  ..day.lines.map(line-cells).flatten(),
)

#show: page-layout.with(title: "Attendance register: " + data.subjectName, service-name: data.serviceName)
#set text(size: 8.5pt)
#set par(leading: 0.55em)
#set table.cell(breakable: false)

#report-heading[Attendance register]

#if data.days.len() == 0 [No attendance was recorded on these dates.] else {
  table(
    columns: (1.05fr, 1.45fr, 0.95fr, 1.45fr, 0.95fr),
    stroke: (_, _) => (bottom: 0.5pt + colors.border),
    inset: (x: 5pt, y: 6pt),
    table.header(..(if data.listsChildren [Child] else [Room], [Signed in], [Recorded by], [Signed out], [Recorded by]).map(caption-text)),
    ..data.days.map(day-rows).flatten(),
  )
}
