// One document. `data` is the `DocumentPdfData` of features/pdf/documentPdfData.ts.
#import "theme.typ": *
#import "photos.typ": photo-row, photo-rows
#import "richText.typ": render-rich-text
#import "story.typ": outcome-card, type-tones

#let title-section = {
  masthead(data.serviceName)
  block(below: 13pt, badge(data.typeLabel, type-tones.at(data.type)))
  block(below: 14pt, par(leading: 0.45em, display-text(28pt, data.title)))
  block(below: 20pt, text(size: 10pt, fill: colors.secondary)[#data.date #h(3pt) · #h(3pt) #data.authorName])
}

#let story-section = {
  render-rich-text(data.body)
  if data.outcomes.len() > 0 {
    heading(level: 2)[Learning outcomes]
    data.outcomes.map(outcome-card).join()
  }
}

#let opening(photo-height) = {
  title-section
  if data.photos.len() > 0 {
    photo-row(data.photos.slice(0, 1), photo-height)
    v(1mm)
  }
  story-section
}

// The first photo shrinks if that lets the whole story fit on one page.
#let photo-heights = (135mm, 120mm, 110mm, 100mm, 90mm, 80mm, 70mm)
#let fits-one-page(photo-height) = measure(opening(photo-height), width: content-size.width).height <= content-size.height

#show: page-layout.with(title: data.title, service-name: data.serviceName)

#context {
  let fitting-height = photo-heights.find(fits-one-page)
  opening(if fitting-height == none { photo-heights.first() } else { fitting-height })
}

#if data.photos.len() > 1 {
  v(10mm, weak: true)
  photo-rows(data.photos.slice(1))
}

#if data.attachmentNames.len() > 0 {
  heading(level: 2)[Also in the app]
  list(..data.attachmentNames)
}
