// The colours, fonts and page that every PDF shares. They follow the app's light theme.

#let data = json(bytes(sys.inputs.data))

#let colors = (
  text: rgb("#1A2723"),
  secondary: rgb("#56645F"),
  border: rgb("#E5E2DA"),
  muted: rgb("#F7F6F2"),
  primary: rgb("#12664F"),
)

#let tones = (
  green: (text: rgb("#12664F"), fill: rgb("#DFF1E8")),
  violet: (text: rgb("#5B3FB5"), fill: rgb("#ECE7FB")),
  blue: (text: rgb("#155E96"), fill: rgb("#E0EFFA")),
  amber: (text: rgb("#7D5200"), fill: rgb("#FDF0CF")),
  rose: (text: rgb("#A8324F"), fill: rgb("#FCE5EA")),
)

#let page-margin = (x: 22mm, top: 20mm, bottom: 24mm)
#let content-size = (width: 210mm - 2 * page-margin.x, height: 297mm - page-margin.top - page-margin.bottom)

#let fallback-fonts = json(bytes(sys.inputs.fallbackFonts))

#let display-text(size, body) = text(font: ("Fraunces", ..fallback-fonts), weight: 600, size: size, body)

#let caption-text(body) = text(size: 8.5pt, fill: colors.secondary, body)

#let badge(label, tone) = box(
  fill: tone.fill,
  radius: 10pt,
  inset: (x: 8pt, y: 5pt),
  text(size: 8.5pt, weight: 700, fill: tone.text, label),
)

#let masthead(service-name) = block(below: 20pt, grid(
  columns: (auto, 1fr),
  column-gutter: 9pt,
  align: horizon,
  box(fill: tones.green.fill, radius: 8pt, inset: 6pt, image("sprout.svg", width: 15pt)),
  text(weight: 700, fill: colors.primary, service-name),
))

#let page-layout(title: "", service-name: "", body) = {
  set document(title: title, author: service-name)
  // Without fallback to the server's own fonts, a PDF looks the same wherever it is rendered.
  set text(
    font: ("Plus Jakarta Sans", ..fallback-fonts),
    fallback: false,
    size: 11pt,
    spacing: 130%,
    fill: colors.text,
    lang: "en",
    region: "AU",
  )
  set par(leading: 0.8em, spacing: 1.35em)
  set page(paper: "a4", margin: page-margin, footer: context grid(
    columns: (1fr, auto),
    column-gutter: 12pt,
    caption-text(service-name),
    caption-text(counter(page).display((current, total) => [Page #current of #total], both: true)),
  ))
  show heading: set text(size: 12.5pt, weight: 700)
  show heading: set block(above: 1.8em, below: 0.95em)
  // A long address has no break opportunity and would run off the page.
  show regex("[!-~]{28,}"): word => word.text.clusters().map(box).join()
  body
}
