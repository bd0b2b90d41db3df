import { useMutation, useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const POLL_INTERVAL_MS = 1000;

function ExportProgress({ exportId }: { exportId: string }): ReactElement {
  const { data } = useQuery({
    ...getRouteQueryOptions(useUserScope(), 'getOrganisationExport', { exportId }),
    refetchInterval: ({ state }) =>
      state.data?.status === 'done' || state.data?.status === 'interrupted' ? false : POLL_INTERVAL_MS,
  });
  if (data?.status === 'done') {
    return <Banner icon={CircleCheck} tone="green" message="Done. The ZIP is in your downloads." />;
  }
  if (data?.status === 'interrupted') {
    return (
      <Banner
        icon={CircleAlert}
        tone="red"
        message="The download stopped early, so that file is incomplete. Export again."
      />
    );
  }
  return (
    <>
      <ProgressBar label="Export" fraction={data?.totalCount ? data.completedCount / data.totalCount : 0} />
      <Text variant="caption" color="textSecondary">
        {data?.status === 'running'
          ? 'Downloading. Keep your browser open.'
          : 'Waiting for your browser to start the download…'}
      </Text>
    </>
  );
}

/** The browser downloads the ZIP, because it can write a file of any size straight to disk. */
export function ExportCard(): ReactElement {
  const { api, device } = useUserScope();
  const { mutate, data, error, isPending } = useMutation({
    async mutationFn() {
      const { exportId, link } = await api.startOrganisationExport({});
      await Linking.openURL(device.apiUrl + link);
      return exportId;
    },
  });
  return (
    <Card style={{ gap: 12 }}>
      <Text variant="heading" role="heading">
        Your records are yours
      </Text>
      <Text color="textSecondary">
        One ZIP with every record as JSON and CSV, including messages, and all photos, videos and files. It can be
        large, so a computer is best.
      </Text>
      {data && <ExportProgress exportId={data} />}
      <FieldError message={error ? getErrorMessage(error) : undefined} />
      <Button
        label="Export everything"
        variant="secondary"
        icon={Download}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </Card>
  );
}
