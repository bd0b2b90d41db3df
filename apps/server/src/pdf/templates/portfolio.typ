// One volume of a portfolio. `data` is the `PortfolioPdfData` of features/portfolio/renderVolume.ts.
#import "theme.typ": *
#import "photos.typ": photo-row, photo-rows
#import "story.typ": outcome-card, type-tones
#import "richText.typ": render-rich-text

#let get-story-label(index) = label("story-" + str(index))

#let cover = page(footer: none, fill: colors.muted, {
  masthead(data.serviceName)
  v(1fr)
  let photos = data.stories.map(story => story.photos).flatten()
  if photos.len() > 0 {
    photo-row(((..photos.last(), caption: ""),), 125mm)
    v(10mm)
  }
  set align(center)
  block(below: 18pt, text(size: 13pt, weight: 700, fill: colors.primary)[Learning portfolio])
  block(below: 22pt, par(leading: 0.45em, display-text(40pt, data.childName)))
  text(size: 12pt, fill: colors.secondary, data.dateRange)
  if data.volumeLabel != none {
    block(badge(data.volumeLabel, tones.green))
  }
  v(1.4fr)
})

#let contents = {
  block(below: 18pt, display-text(28pt)[Contents])
  let month = none
  for (index, story) in data.stories.enumerate() {
    if story.month != month {
      month = story.month
      block(sticky: true, above: 20pt, below: 10pt, text(weight: 700, fill: colors.primary, month))
    }
    block(spacing: 9pt, link(get-story-label(index), grid(
      columns: (1fr, 12mm),
      text(size: 10pt, story.title),
      align(right, text(size: 10pt, fill: colors.secondary, context counter(page).at(get-story-label(index)).first())),
    )))
  }
}

#let render-story(index, story) = {
  // A story with photos starts a page. Short notes follow each other.
  if index == 0 or story.photos.len() > 0 { pagebreak(weak: true) }
  block(breakable: false, sticky: true, above: 14mm, below: 16pt, {
    block(below: 12pt, badge(story.typeLabel, type-tones.at(story.type)))
    [#heading(level: 1, story.title)#get-story-label(index)]
    text(size: 10pt, fill: colors.secondary)[#story.date #h(3pt) · #h(3pt) #story.authorName]
  })
  if story.photos.len() == 1 {
    photo-row(story.photos, 105mm)
  } else {
    photo-rows(story.photos)
  }
  render-rich-text(story.body)
  story.outcomes.map(outcome-card).join()
  if story.attachmentNames.len() > 0 {
    heading(level: 2)[Also in the app]
    list(..story.attachmentNames)
  }
}

#show: page-layout.with(title: data.childName + "’s portfolio", service-name: data.serviceName)
#show heading.where(level: 1): title => block(above: 0pt, below: 12pt, par(leading: 0.45em, display-text(22pt, title.body)))

#cover
#contents
#for (index, story) in data.stories.enumerate() {
  render-story(index, story)
}
