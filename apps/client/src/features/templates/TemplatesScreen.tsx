import { DOCUMENT_TYPE_LABELS } from '@childcare/core/documents/document.ts';
import type { Template } from '@childcare/core/templates/template.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { DOCUMENT_TYPE_APPEARANCES } from '../reading/DocumentBadges';

function TemplateRows({ templates }: { templates: Template[] }): ReactElement {
  const navigator = useNavigator();
  return (
    <RowGroup>
      {templates.map(({ id, name, docType, bodySkeleton }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`${DOCUMENT_TYPE_LABELS[docType]} · ${formatCount(bodySkeleton.length, 'section', 'sections')}`}
          {...DOCUMENT_TYPE_APPEARANCES[docType]}
          onPress={() => navigator.open('Template', { templateId: id })}
        />
      ))}
    </RowGroup>
  );
}

export function TemplatesScreen(): ReactElement {
  const navigator = useNavigator();
  const query = useRouteQuery('listTemplates', {});
  const activeTemplates = query.data?.templates.filter((template) => !template.archived) ?? [];
  const archivedTemplates = query.data?.templates.filter((template) => template.archived) ?? [];
  return (
    <Screen
      title="Templates"
      onRefresh={query.refetch}
      footer={<Button label="New template" icon={Plus} onPress={() => navigator.open('Template')} />}
    >
      <QueryBoundary query={query} subject="the templates">
        {() =>
          activeTemplates.length > 0 ? (
            <TemplateRows templates={activeTemplates} />
          ) : (
            <EmptyState
              icon={LayoutTemplate}
              title="No templates yet"
              message="Add the formats that your service writes in."
            />
          )
        }
      </QueryBoundary>
      {archivedTemplates.length > 0 && (
        <Section title="Archived">
          <TemplateRows templates={archivedTemplates} />
        </Section>
      )}
    </Screen>
  );
}
