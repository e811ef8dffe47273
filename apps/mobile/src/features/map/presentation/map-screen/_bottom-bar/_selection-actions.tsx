import { spacing } from '@northing/design';
import type { MapObject, PositionReport } from '@northing/protocol';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import ShareIcon from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';
import { useBackButton } from '@/core/navigation/use-back-button';
import { useObjectsFeature } from '@/features/objects/presentation/objects-context';
import { useRoutesFeature } from '@/features/routes/presentation/routes-context';
import { useOpenRoute } from '@/features/routes/presentation/use-open-route';

import { useMapFeature } from '../../map-context';
import type { SelectedItem } from '../../use-selected-item';

interface ItemProps {
  readonly item: SelectedItem;
}

export function SelectionActions({ item }: ItemProps): ReactNode {
  const { setSelection } = useMapFeature();
  const clearSelection = (): void => setSelection(null);
  useBackButton(clearSelection);

  return (
    <View style={styles.row}>
      {item.type === 'object' && item.object.kind === 'line' ? (
        <SaveAsRouteButton line={item.object} />
      ) : (
        <GoToButton item={item} />
      )}
      {item.type === 'object' ? (
        <ObjectButtons object={item.object} />
      ) : (
        <IconButton
          variant="plain"
          color="primary"
          icon={Info}
          label={t('map.entity.details')}
          onPress={() => openEntityScreen(item.report)}
        />
      )}
      <IconButton
        variant="plain"
        icon={X}
        label={t('map.clearSelection')}
        onPress={clearSelection}
      />
    </View>
  );
}

function openEntityScreen({ entityType, entityId }: PositionReport): void {
  router.navigate(
    entityType === 'member'
      ? { pathname: '/member', params: { userId: entityId } }
      : { pathname: '/tracker', params: { id: entityId } }
  );
}

function ObjectButtons({ object }: { readonly object: MapObject }): ReactNode {
  const { openObject } = useObjectsFeature().editor;
  return (
    <>
      <IconButton
        variant="plain"
        color="primary"
        icon={Pencil}
        label={t('objects.action.edit')}
        onPress={() => openObject(object)}
      />
      <IconButton
        variant="plain"
        color="primary"
        icon={ShareIcon}
        label={t('map.shareSelection', { name: object.name })}
        onPress={() => openShareScreen(object.id)}
      />
    </>
  );
}

function GoToButton({ item }: ItemProps): ReactNode {
  const { goTo } = useRoutesFeature().guidanceController;
  const { setSelection } = useMapFeature();
  const { position } = item;
  const target =
    item.type === 'object'
      ? { position, name: item.object.name, targetId: item.object.id }
      : {
          position,
          name: item.report.name,
          targetId: item.report.entityId,
          timeMs: Date.parse(item.report.at),
        };

  async function startGuidance(): Promise<void> {
    if (await goTo(target)) setSelection(null);
  }

  return (
    <Button
      variant="plain"
      icon={Navigation}
      label={t('objects.action.goTo')}
      onPress={startGuidance}
      style={styles.button}
    />
  );
}

function SaveAsRouteButton({ line }: { readonly line: MapObject }): ReactNode {
  const { toasts } = useCore();
  const { saveAsRoute } = useRoutesFeature();
  const openRoute = useOpenRoute();

  async function saveRoute(): Promise<void> {
    const result = await saveAsRoute(line.name, line.coords);
    result.match(
      (route) =>
        toasts.showMessage(t('objects.savedAsRoute', { name: line.name }), {
          label: t('objects.action.openRoute'),
          onPress: () => openRoute(route),
        }),
      toasts.showError
    );
  }

  return (
    <Button
      variant="plain"
      icon={RouteIcon}
      label={t('objects.action.saveAsRoute')}
      onPress={saveRoute}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  button: { flex: 1, justifyContent: 'flex-start' },
});
