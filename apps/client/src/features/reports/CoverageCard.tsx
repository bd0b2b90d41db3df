import { getFullName } from '@childcare/core/people/child.ts';
import { createCoverageScale, getOutcomeLabel, getOutcomeName } from '@childcare/core/reports/coverage.ts';
import type { ChildCoverage, Report } from '@childcare/core/reports/report.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { useContentColumn } from '../../ui/layout';
import { SelectChip } from '../../ui/Select';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CoverageCell } from './CoverageCell';

const NAME_WIDTH = 190;
const DAYS_WIDTH = 96;
const MIN_COLUMN_WIDTH = 100;

interface Props {
  report: Report;
  onChangeFramework(frameworkId: string): void;
  onOpenCell(cell: { childId: string; outcomeId: string }): void;
}

function ChildLabel({ child }: { child: ChildCoverage }): ReactElement {
  return (
    <Row gap={10} fills>
      <Avatar name={getFullName(child)} size={32} />
      <Text variant="label" numberOfLines={2} style={styles.flexible}>
        {getFullName(child)}
      </Text>
    </Row>
  );
}

function CoverageHeader({ outcomes }: Pick<Report, 'outcomes'>): ReactElement {
  return (
    <Row gap={6} aria-hidden>
      <View style={styles.name} />
      {outcomes.map((outcome) => (
        <Text
          key={outcome.id}
          variant="caption"
          color="textSecondary"
          isCentered
          numberOfLines={3}
          style={styles.flexible}
        >
          {getOutcomeLabel(outcome)}
        </Text>
      ))}
      <Text variant="caption" color="textSecondary" style={styles.days}>
        Days attended
      </Text>
    </Row>
  );
}

/** A table where its columns fit, otherwise a block of labelled cells for each child. */
function CoverageGrid({ report: { outcomes, children }, onOpenCell }: Omit<Props, 'onChangeFramework'>): ReactElement {
  const isTable = useContentColumn('full').width >= NAME_WIDTH + DAYS_WIDTH + outcomes.length * MIN_COLUMN_WIDTH;
  const getLevel = createCoverageScale(children);

  function renderCells(child: ChildCoverage): ReactElement[] {
    return outcomes.map((outcome, index) => {
      const documentCount = child.documentCounts[index] ?? 0;
      return (
        <CoverageCell
          key={outcome.id}
          description={`${getFullName(child)}, ${getOutcomeLabel(outcome)}`}
          caption={isTable ? undefined : getOutcomeName(outcome)}
          documentCount={documentCount}
          level={getLevel(documentCount)}
          style={isTable ? styles.flexible : styles.wrappedCell}
          onPress={() => onOpenCell({ childId: child.id, outcomeId: outcome.id })}
        />
      );
    });
  }

  if (isTable) {
    return (
      <Column gap={6}>
        <CoverageHeader outcomes={outcomes} />
        {children.map((child) => (
          <Row key={child.id} gap={6}>
            <Row style={styles.name}>
              <ChildLabel child={child} />
            </Row>
            {renderCells(child)}
            <Text
              variant="strong"
              aria-label={`${formatCount(child.attendedDayCount, 'day')} attended`}
              style={styles.days}
            >
              {child.attendedDayCount}
            </Text>
          </Row>
        ))}
      </Column>
    );
  }
  return (
    <Column gap={20}>
      {children.map((child) => (
        <Column key={child.id} gap={8}>
          <Row>
            <ChildLabel child={child} />
            <Text variant="caption" color="textSecondary">
              {formatCount(child.attendedDayCount, 'day')} attended
            </Text>
          </Row>
          <Row gap={6} wraps style={styles.wrappedCells}>
            {renderCells(child)}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

export function CoverageCard({ report, onChangeFramework, onOpenCell }: Props): ReactElement {
  const frameworks = useRouteQuery('listFrameworks', {}).data?.frameworks ?? [];
  const options = frameworks
    .filter(({ archived }) => !archived)
    .map(({ id, code, name }) => ({ value: id, label: code, description: name }));
  return (
    <Card style={{ gap: 16 }}>
      <Row wraps>
        <Column style={styles.heading}>
          <Text variant="heading" role="heading" aria-level={2}>
            Outcome coverage
          </Text>
          <Text variant="caption" color="textSecondary">
            Published documents per child and outcome. Select a cell to read them.
          </Text>
        </Column>
        {options.length > 1 && (
          <SelectChip label="Framework" options={options} value={report.framework?.id} onChange={onChangeFramework} />
        )}
      </Row>
      {report.children.length > 0 ? (
        <CoverageGrid report={report} onOpenCell={onOpenCell} />
      ) : (
        <Text color="textSecondary">No children are in this room yet.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  flexible: { flex: 1 },
  name: { width: NAME_WIDTH },
  days: { width: DAYS_WIDTH, textAlign: 'right' },
  wrappedCells: { alignItems: 'stretch' },
  wrappedCell: { flexGrow: 1, flexBasis: 96 },
});
