import { portfolioRangeSchema, type PortfolioRange } from '@childcare/core/portfolio/portfolio.ts';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useProfile, useUserScope } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateTimeField } from '../../ui/DateTimeField';
import { FieldError } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { useToday } from '../reading/useToday';

interface Props {
  childId: string;
  childName: string;
  firstStoryDate: string;
  replacesEarlier: boolean;
}

export function PortfolioForm({ childId, childName, firstStoryDate, replacesEarlier }: Props): ReactElement {
  const { api, invalidateRoutes } = useUserScope();
  const isStaff = useProfile().role !== 'parent';
  const form = useSchemaForm<PortfolioRange>({
    schema: portfolioRangeSchema,
    defaultValues: { fromDate: firstStoryDate, toDate: useToday().date },
    async onSubmit(range) {
      await api.startPortfolio({ childId, ...range });
      await invalidateRoutes(['getPortfolio']);
    },
  });

  function renderDateField(name: keyof PortfolioRange, label: string): ReactElement {
    return (
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={label}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    );
  }

  return (
    <Card style={{ gap: 12 }}>
      <Text variant="title" role="heading" aria-level={2}>
        {replacesEarlier ? 'Make a new one' : 'A book to keep'}
      </Text>
      <Text color="textSecondary">
        {replacesEarlier
          ? 'It takes the place of the one above.'
          : `${childName}’s stories as a PDF book, and the photos as a ZIP.`}
        {isStaff && ` It holds only what ${childName}’s family can see, so you can hand it to them.`}
      </Text>
      {renderDateField('fromDate', 'From')}
      {renderDateField('toDate', 'To')}
      <FieldError message={form.errorMessage} />
      <Button
        label="Make portfolio"
        icon={BookHeart}
        variant={replacesEarlier ? 'secondary' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </Card>
  );
}
