import { listSelectableOutcomes } from '@childcare/core/frameworks/outcomeTree.ts';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { OptionFilterChip } from '../reading/FilterChip';

interface Props {
  outcomeId: string | undefined;
  onChange(outcomeId: string | undefined): void;
}

/** Offers the top-level outcomes; each also matches the outcomes under it. */
export function OutcomeFilter({ outcomeId, onChange }: Props): ReactElement {
  const frameworks = useRouteQuery('listFrameworks', {}).data?.frameworks ?? [];
  const options = frameworks
    .flatMap(listSelectableOutcomes)
    .filter(({ id, depth }) => depth === 0 || id === outcomeId)
    .map(({ id, code, title }) => ({ value: id, label: code, description: title }));
  return <OptionFilterChip label="Outcome" options={options} value={outcomeId} onChange={onChange} />;
}
