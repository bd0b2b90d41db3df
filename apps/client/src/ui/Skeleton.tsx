import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Stack';
import { useTheme } from './theme';

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 7,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.muted }} />;
}

export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={16}>
      {children}
    </Column>
  );
}

export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={{ padding: 14 }}>
            <SkeletonBlock width={44} height={44} radius={13} />
            <Column fills gap={8}>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="35%" height={12} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

export function CardsSkeleton({ cardCount = 2 }: { cardCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} isPadded={false}>
          <SkeletonBlock height={180} radius={0} />
          <Column gap={10} style={{ padding: 16 }}>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="65%" />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}
