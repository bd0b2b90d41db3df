import { formatDate } from '@childcare/core/dates/formatDate.ts';
import type { PortfolioFormat, PortfolioVolume } from '@childcare/core/portfolio/portfolio.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useUserScope } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function VolumeCard({ volume, title }: { volume: PortfolioVolume; title: string }): ReactElement {
  const { api, device } = useUserScope();
  const download = useMutation({
    async mutationFn(format: PortfolioFormat) {
      const { link, fileName } = await api.getPortfolioLink({ volumeId: volume.id, format });
      await device.sharing.shareRemoteFile({ url: device.apiUrl + link, fileName });
    },
  });
  const pendingFormat = download.isPending ? download.variables : null;

  return (
    <Card style={{ gap: 12 }}>
      <Column gap={2}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="textSecondary">
          {formatDate(volume.fromDate)} to {formatDate(volume.toDate)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCount(volume.storyCount, 'story', 'stories')} · {formatCount(volume.photoCount, 'photo')}
        </Text>
      </Column>
      <FieldError message={download.error ? getErrorMessage(download.error) : undefined} />
      <Button
        label="Download the book (PDF)"
        icon={BookOpen}
        isLoading={pendingFormat === 'pdf'}
        onPress={() => download.mutate('pdf')}
      />
      {volume.photoCount > 0 && (
        <Button
          label="Download the photos (ZIP)"
          variant="secondary"
          icon={Images}
          isLoading={pendingFormat === 'zip'}
          onPress={() => download.mutate('zip')}
        />
      )}
    </Card>
  );
}
