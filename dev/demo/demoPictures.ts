import path from 'node:path';
import sharp from 'sharp';

const CRAYON = {
  red: '#E0443E',
  orange: '#F28C28',
  yellow: '#F7C92E',
  green: '#3FA34D',
  blue: '#2F7FD1',
  purple: '#8250C4',
  pink: '#EE6FA8',
  brown: '#8A5A33',
  black: '#33302E',
};
const { red, orange, yellow, green, blue, purple, pink, brown, black } = CRAYON;

function drawLine(pathData: string, color: string, width = 12): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawBlob(x: number, y: number, radius: number, color: string, stretch = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius * stretch}" ry="${radius}" fill="${color}" opacity="0.88"/>`;
}

function drawAround(count: number, drawItem: (cos: number, sin: number) => string): string {
  return Array.from({ length: count }, (_, index) => (index / count) * 2 * Math.PI)
    .map((angle) => drawItem(Math.cos(angle), Math.sin(angle)))
    .join('');
}

function drawSun(x: number, y: number): string {
  return (
    drawBlob(x, y, 48, yellow) +
    drawAround(9, (cos, sin) => drawLine(`M${x + cos * 62} ${y + sin * 62}l${cos * 34} ${sin * 34}`, orange, 9))
  );
}

function drawFlower(x: number, y: number, color: string): string {
  const petals = drawAround(6, (cos, sin) => drawBlob(x + cos * 42, y + sin * 42, 27, color));
  return drawLine(`M${x} ${y}Q${x - 25} ${y + 110} ${x + 8} 570`, green) + petals + drawBlob(x, y, 24, yellow);
}

function drawPerson(x: number, y: number, color: string): string {
  const head =
    drawLine(`M${x} ${y - 40}a40 38 0 1 0 2 0`, color, 9) +
    drawBlob(x - 14, y - 8, 5, black) +
    drawBlob(x + 14, y - 8, 5, black);
  return (
    head +
    drawLine(
      `M${x - 18} ${y + 12}q18 18 36 0M${x} ${y + 38}V480l-32 70m32-70l34 68M${x - 55} ${y + 60}l55 22l56-28`,
      color,
      9,
    )
  );
}

function drawHand(x: number, y: number, color: string, rotation: number): string {
  const fingers = drawLine('M-42 5l-42-30M-28-35l-18-66M0-42v-78M26-35l18-68M44-14l34-46', color, 25);
  return `<g transform="translate(${x} ${y}) rotate(${rotation})" opacity="0.85">${drawBlob(0, 0, 52, color)}${fingers}</g>`;
}

const GRASS = drawLine(`M10 580${'l18-38l16 38'.repeat(23)}`, green, 9);

/** Children's artwork, on an 800 by 600 sheet. */
const ARTWORKS = {
  rainbow:
    [red, orange, yellow, green, blue, purple]
      .map((color, index) =>
        drawLine(
          `M${70 + index * 38} 530C${90 + index * 40} ${20 + index * 50} ${700 - index * 40} ${30 + index * 50} ${730 - index * 38} 530`,
          color,
          32,
        ),
      )
      .join('') + drawSun(700, 95),
  beeDrawing:
    drawBlob(330, 130, 55, '#A9D6F5', 0.7) +
    drawBlob(410, 125, 60, '#A9D6F5', 0.7) +
    drawBlob(370, 250, 90, yellow, 1.6) +
    drawLine('M310 172q-20 80 0 158M375 162q-18 90 0 176M438 174q-14 75 0 150', black, 24) +
    drawBlob(475, 230, 9, black) +
    drawLine('M470 275q18 10 32-8M490 195q20-50 55-45M226 252l-42 8', black, 8) +
    drawFlower(660, 390, purple) +
    drawFlower(110, 430, pink) +
    GRASS,
  family:
    drawLine('M60 550V300h230v250M40 310l135-150l140 150', red) +
    drawLine('M145 550V430h62v120M90 340h50v50H90zM210 340h50v50h-50z', blue, 9) +
    drawPerson(400, 290, purple) +
    drawPerson(520, 280, blue) +
    drawPerson(630, 350, pink) +
    drawPerson(730, 390, orange) +
    drawSun(680, 100) +
    GRASS,
  garden:
    drawFlower(130, 300, red) +
    drawFlower(310, 220, purple) +
    drawFlower(490, 330, orange) +
    drawFlower(660, 280, pink) +
    drawSun(110, 95) +
    drawLine('M420 70h320M460 105h250', '#8CC3EE', 26) +
    GRASS,
  handprints:
    drawHand(150, 220, red, -15) +
    drawHand(400, 190, yellow, 8) +
    drawHand(650, 230, blue, 20) +
    drawHand(240, 490, green, -8) +
    drawHand(540, 480, purple, 12),
  caterpillar:
    [green, '#8BC34A', green, '#8BC34A', green, red]
      .map(
        (color, index) =>
          drawLine(`M${130 + index * 105} 400v70`, brown, 10) +
          drawBlob(130 + index * 105, 360 - (index % 2) * 45, 68, color),
      )
      .join('') +
    drawBlob(640, 300, 9, black) +
    drawBlob(682, 300, 9, black) +
    drawLine('M640 338q22 18 44 0M635 250l-20-70M680 250l28-68', black, 8) +
    drawSun(120, 110) +
    GRASS,
  boat:
    [450, 500, 550].map((y) => drawLine(`M10 ${y}${'q40-40 78 0'.repeat(10)}`, blue, 20)).join('') +
    `<path d="M210 350h380l-70 95H280z" fill="${brown}"/><path d="M405 90l160 230H405z" fill="${red}"/><path d="M385 140L270 320h115z" fill="${yellow}"/>` +
    drawLine('M396 80v270', black, 10) +
    drawSun(110, 105),
  rocket:
    `<rect x="20" y="20" width="760" height="560" fill="#27386B" opacity="0.92"/><path d="M400 60q110 120 75 340H325q-35-220 75-340z" fill="#F4F1EA"/><path d="M325 310l-70 120h75zM475 310l70 120h-75z" fill="${red}"/>` +
    drawBlob(400, 220, 36, blue) +
    drawLine('M355 420l-10 90M400 420v130M445 420l10 90', orange, 22) +
    drawBlob(660, 130, 62, yellow) +
    drawAround(7, (cos, sin) => drawBlob(400 + cos * 310, 330 + sin * 210, 9, '#FFFFFF')),
};

const PHOTO_FILES = {
  bee: 'honey-bee',
  citrus: 'citrus-slices',
  creek: 'creek',
  dandelions: 'dandelions',
  brushes: 'paint-brushes',
};

export type PictureName = keyof typeof ARTWORKS | keyof typeof PHOTO_FILES;

// The first noise makes lines wobble, and the second lets the paper show through as wax crayon does.
const CRAYON_FILTER = `<filter id="crayon" x="0" y="0" width="800" height="600" filterUnits="userSpaceOnUse">
  <feTurbulence baseFrequency="0.018" numOctaves="2" result="wobble"/>
  <feDisplacementMap in="SourceGraphic" in2="wobble" scale="20" xChannelSelector="R" yChannelSelector="G" result="lines"/>
  <feTurbulence type="fractalNoise" baseFrequency="0.55 0.3"/>
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -3.2 0 0 0 2.55"/>
  <feComposite in="lines" operator="in"/>
</filter>`;

const picturesByName = new Map<PictureName, Promise<Buffer>>();

function renderPicture(name: PictureName): Promise<Buffer> {
  if (name in PHOTO_FILES) {
    const fileName = `${PHOTO_FILES[name as keyof typeof PHOTO_FILES]}.jpg`;
    return sharp(path.join(import.meta.dirname, 'photos', fileName)).toBuffer();
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">${CRAYON_FILTER}
    <rect width="800" height="600" fill="#FDF9EF"/><g filter="url(#crayon)">${ARTWORKS[name as keyof typeof ARTWORKS]}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function getPicture(name: PictureName): Promise<Buffer> {
  const picture = picturesByName.get(name) ?? renderPicture(name);
  picturesByName.set(name, picture);
  return picture;
}
