import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TemplateForm } from './TemplateForm';

/** `templateId` is omitted for a new template. */
export function TemplateScreen({ templateId }: { templateId?: string }): ReactElement {
  const query = useRouteQuery('listTemplates', {});
  const template = query.data?.templates.find(({ id }) => id === templateId);
  if (template || templateId === undefined) {
    return <TemplateForm template={template} />;
  }
  return (
    <Screen title="Edit template">
      <QueryBoundary query={query} subject="the template">
        {() => (
          <EmptyState icon={LayoutTemplate} title="This template isn’t here" message="Go back and choose another." />
        )}
      </QueryBoundary>
    </Screen>
  );
}
