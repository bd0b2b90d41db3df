// Lays out photos without cropping. A photo is (imageName, aspectRatio, caption).
#import "theme.typ": caption-text

#let gutter = 4mm
// A row is full once its aspect ratios reach this sum: two landscape photos, or three portraits.
#let full-row-aspect-ratio = 2.1
// A narrower photo still gets a column this wide, which leaves room for its caption.
#let min-column-aspect-ratio = 0.55

#let get-column-aspect-ratio(photo) = calc.max(photo.aspectRatio, min-column-aspect-ratio)

#let photo-figure(photo, height) = {
  set par(leading: 0.6em)
  block(radius: 8pt, clip: true, below: 7pt, image(
    "/images/" + photo.imageName,
    width: height * photo.aspectRatio,
    height: height,
    fit: "stretch",
    alt: photo.caption,
  ))
  if photo.caption != "" {
    caption-text(photo.caption)
  }
}

// Photos of equal height that fill the page's width, unless that would exceed `max-height`.
#let photo-row(photos, max-height) = block(breakable: false, width: 100%, spacing: 6mm, layout(size => {
  let aspect-ratios = photos.map(get-column-aspect-ratio)
  let height = calc.min(max-height, (size.width - gutter * (photos.len() - 1)) / aspect-ratios.sum())
  align(center, grid(
    columns: aspect-ratios.map(aspect-ratio => height * aspect-ratio),
    column-gutter: gutter,
    align: left,
    ..photos.map(photo => photo-figure(photo, height)),
  ))
}))

#let photo-rows(photos) = {
  let row = ()
  for photo in photos {
    // Beside a panorama, another photo would shrink to its height.
    if row.len() > 0 and photo.aspectRatio >= full-row-aspect-ratio {
      photo-row(row, 70mm)
      row = ()
    }
    row.push(photo)
    if row.map(get-column-aspect-ratio).sum() >= full-row-aspect-ratio {
      photo-row(row, 80mm)
      row = ()
    }
  }
  if row.len() > 0 {
    photo-row(row, 70mm)
  }
}
