import type { TrackerEndpoints } from '@northing/protocol';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useResultQuery } from '@/core/server-calls/use-result-query';
import { useAccountFeature } from '@/features/account/presentation/account-context';

import { QueryStatus } from '../../query-status';

/** OsmAnd replaces the numbered placeholders. */
const OSMAND_PARAMETERS =
  'lat={0}&lon={1}&timestamp={2}&speed_mps={5}&bearing={6}';

interface DeviceSetting {
  readonly title: string;
  readonly subtitle: string;
  readonly clipboardText: string;
}

export function SetupSection({ imei }: { readonly imei: string }): ReactNode {
  const { callServer } = useAccountFeature();
  const query = useResultQuery({
    queryKey: ['tracker-endpoints'],
    load: () => callServer((api) => api.getTrackerEndpoints()),
  });

  return (
    <>
      <SectionLabel text={t('tracker.setup')} />
      <QueryStatus query={query} />
      {query.data && <SettingList endpoints={query.data} imei={imei} />}
    </>
  );
}

interface SettingListProps {
  readonly endpoints: TrackerEndpoints;
  readonly imei: string;
}

function SettingList({ endpoints, imei }: SettingListProps): ReactNode {
  const settings = listSettings(endpoints, imei);
  const hasListeners = endpoints.listeners.length > 0;

  return (
    <>
      <Text variant="secondary" color="secondaryText">
        {t(
          hasListeners
            ? 'tracker.setup.instructions'
            : 'tracker.setup.noListeners'
        )}
      </Text>
      <View>
        {settings.map((setting, index) => (
          <CardSegment
            key={setting.subtitle}
            index={index}
            rowCount={settings.length}
          >
            <SettingRow {...setting} />
          </CardSegment>
        ))}
      </View>
    </>
  );
}

function listSettings(
  { host, listeners, osmandUrl }: TrackerEndpoints,
  imei: string
): DeviceSetting[] {
  const hostSetting = {
    title: host,
    subtitle: t('tracker.setup.host'),
    clipboardText: host,
  };
  return [
    ...(listeners.length > 0 ? [hostSetting] : []),
    ...listeners.map(({ protocol, port }) => ({
      title: t('tracker.setup.port', { port }),
      subtitle: t(`tracker.protocol.${protocol}`),
      clipboardText: String(port),
    })),
    {
      title: t('tracker.setup.traccar'),
      subtitle: t('tracker.setup.traccar.hint'),
      clipboardText: osmandUrl,
    },
    {
      title: t('tracker.setup.osmand'),
      subtitle: t('tracker.setup.osmand.hint'),
      clipboardText: `${osmandUrl}?id=${imei}&${OSMAND_PARAMETERS}`,
    },
  ];
}

function SettingRow({
  title,
  subtitle,
  clipboardText,
}: DeviceSetting): ReactNode {
  const { toasts } = useCore();
  const { submit: copyText } = useResultMutation({
    run: () =>
      catchAsError('error.unexpected', () => setStringAsync(clipboardText)),
    onSuccess: () => toasts.showMessage(t('tracker.setup.copied')),
  });

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <IconButton
          variant="plain"
          icon={Copy}
          label={t('tracker.setup.copy', { title })}
          onPress={copyText}
        />
      }
    />
  );
}
