// The opening that reports share. `data` has `serviceName`, `subjectName` and `period`.
#import "theme.typ": *

#let report-heading(label) = {
  masthead(data.serviceName)
  block(below: 13pt, badge(label, tones.green))
  block(below: 14pt, par(leading: 0.45em, display-text(28pt, data.subjectName)))
  block(below: 20pt, text(size: 10pt, fill: colors.secondary, data.period))
}
