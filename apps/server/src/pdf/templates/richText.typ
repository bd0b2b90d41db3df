// Renders the editor's JSON. A string value is always shown literally.
#import "theme.typ": colors, display-text

#let apply-mark(body, mark) = {
  if mark.type == "bold" {
    strong(body)
  } else if mark.type == "italic" {
    emph(body)
  } else {
    link(mark.attrs.href, underline(offset: 2pt, text(fill: colors.primary, body)))
  }
}

#let render-rich-text(node) = {
  let children = node.at("content", default: ()).map(render-rich-text)
  let body = children.sum(default: [])

  if node.type == "text" {
    node.at("marks", default: ()).fold([#node.text], apply-mark)
  } else if node.type == "hardBreak" {
    linebreak()
  } else if node.type == "paragraph" {
    body + parbreak()
  } else if node.type == "heading" {
    heading(level: 2, body)
  } else if node.type == "blockquote" {
    block(stroke: (left: 2pt + colors.primary), inset: (left: 14pt, y: 4pt), display-text(13.5pt, body))
  } else if node.type == "bulletList" {
    list(marker: text(fill: colors.primary)[•], indent: 4pt, body-indent: 8pt, spacing: 0.95em, ..children)
  } else if node.type == "orderedList" {
    let start = node.at("attrs", default: (start: 1)).start
    enum(start: start, indent: 4pt, body-indent: 8pt, spacing: 0.95em, ..children)
  } else {
    body
  }
}
