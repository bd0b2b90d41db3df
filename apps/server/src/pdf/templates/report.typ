// The report on a room or a child. features/reports/handlers.ts builds `data`.
#import "theme.typ": *
#import "reportHeading.typ": report-heading

#let type-tones = (
  learning_story: tones.violet,
  observation: tones.blue,
  daily_update: tones.amber,
  reflection: tones.rose,
  parent_input: tones.green,
)
#let level-fills = (low: tones.green.fill, medium: rgb("#A4D8C1"), high: colors.primary)
#let max-column-count = 5

#let type-card(count) = {
  let tone = type-tones.at(count.type)
  block(width: 100%, fill: tone.fill, radius: 8pt, inset: 10pt, text(fill: tone.text, stack(
    spacing: 8pt,
    display-text(22pt, str(count.documentCount)),
    text(size: 8.5pt, count.label),
  )))
}

#let coverage-cell(cell) = {
  let cell-box = block.with(width: 100%, height: 20pt, radius: 5pt)
  if cell.level == "none" {
    let outline = (paint: tones.amber.text, thickness: 0.5pt, dash: "dashed")
    cell-box(stroke: outline, text(size: 8pt, fill: tones.amber.text)[None yet])
  } else {
    let text-color = if cell.level == "high" { white } else { colors.text }
    cell-box(fill: level-fills.at(cell.level), text(weight: 700, fill: text-color, str(cell.documentCount)))
  }
}

#let coverage-table(indexes) = grid(
  columns: (1.6fr, ..indexes.map(_ => 1fr), 42pt),
  gutter: 3pt,
  align: (x, _) => horizon + if x == 0 { left } else if x > indexes.len() { right } else { center },
  grid.header(
    [],
    ..(..indexes.map(index => data.outcomeLabels.at(index)), [Days attended]).map(label => pad(
      bottom: 4pt,
      text(size: 7pt, fill: colors.secondary, label),
    )),
  ),
  ..data
    .children
    .map(child => (child.name, ..indexes.map(index => coverage-cell(child.cells.at(index))), str(child.attendedDayCount)))
    .flatten(),
)

#show: page-layout.with(title: "Report: " + data.subjectName, service-name: data.serviceName)
#set text(size: 9.5pt)
#set par(leading: 0.5em)

#report-heading[Documentation report]
#grid(columns: data.typeCounts.map(_ => 1fr), gutter: 6pt, ..data.typeCounts.map(type-card))

== Outcome coverage
#caption-text[Published documents per child and outcome. #data.frameworkName]

#if data.children.len() == 0 [No children are in this room.] else {
  // A framework with many outcomes continues in further tables.
  let index-groups = range(data.outcomeLabels.len()).chunks(max-column-count)
  (if index-groups.len() == 0 { ((),) } else { index-groups }).map(coverage-table).join()
}

#if data.qualityAreas.len() > 0 {
  block(breakable: false, above: 24pt, {
    heading(level: 2)[Documents by NQS quality area]
    table(
      columns: (auto, 1fr, auto),
      stroke: (_, _) => (bottom: 0.5pt + colors.border),
      inset: (x, _) => (y: 6pt, left: if x == 0 { 0pt } else { 10pt }, right: 0pt),
      align: (left, left, right),
      ..data
        .qualityAreas
        .map(area => (text(weight: 700, fill: colors.primary, area.code), area.title, str(area.documentCount)))
        .flatten(),
    )
  })
}
