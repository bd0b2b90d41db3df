import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const TILE_GAP = 3;

interface Props {
  /** One tile fills the frame, two share it, and three are a large one beside two small ones. Each has `flex: 1`. */
  tiles: ReactElement[];
  aspectRatio: number;
}

export function TileLayout({ tiles, aspectRatio }: Props): ReactElement {
  const [firstTile, ...otherTiles] = tiles;
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <View style={{ flex: otherTiles.length > 1 ? 2 : 1 }}>{firstTile}</View>
      {otherTiles.length > 0 && <View style={styles.column}>{otherTiles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', flexDirection: 'row', gap: TILE_GAP },
  column: { flex: 1, gap: TILE_GAP },
});
