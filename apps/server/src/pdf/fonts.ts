import { createRequire } from 'node:module';
import path from 'node:path';

/** In order of preference. To add a script, install its @expo-google-fonts package and name its family here. */
export const FALLBACK_FONT_FAMILIES = [
  // Extended Latin, Greek, Cyrillic and Devanagari.
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Bengali',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Hebrew',
  'Noto Sans Malayalam',
  'Noto Sans Sinhala',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
  'Noto Sans Thai',
  'Noto Color Emoji',
  'Noto Sans SC',
  'Noto Sans KR',
];

const APP_FONT_STYLES = {
  Fraunces: ['600SemiBold', '600SemiBold_Italic'],
  'Plus Jakarta Sans': ['400Regular', '400Regular_Italic', '700Bold', '700Bold_Italic'],
};

function getFontDirectory(family: string, style: string): string {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/${style}`));
}

export function listFontDirectories(): string[] {
  return [
    ...Object.entries(APP_FONT_STYLES).flatMap(([family, styles]) =>
      styles.map((style) => getFontDirectory(family, style)),
    ),
    ...FALLBACK_FONT_FAMILIES.map((family) => getFontDirectory(family, '400Regular')),
  ];
}
