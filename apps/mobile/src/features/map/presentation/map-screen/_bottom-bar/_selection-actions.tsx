import { spacing } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useObjectsFeature } from '@/features/objects/presentation/objects-context';
import { useRoutesFeature } from '@/features/routes/presentation/routes-context';
import { useOpenRoute } from '@/features/routes/presentation/use-open-route';

import { useMapFeature } from '../../map-context';
import type { SelectedItem } from '../../use-selected-item';

interface ItemProps {
  readonly item: SelectedItem;
}

export function SelectionActions({ item }: ItemProps): ReactNode {
  const { openObject } = useObjectsFeature().editor;
  const object = item.type === 'object' ? item.object : null;

  return (
    <View style={styles.row}>
      {object?.kind === 'line' ? (
        <SaveAsRouteButton line={object} />
      ) : (
        <GoToButton item={item} />
      )}
      {object !== null && (
        <Button
          variant="plain"
          icon={Pencil}
          label={t('objects.action.edit')}
          onPress={() => openObject(object)}
          style={styles.button}
        />
      )}
    </View>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.xs },
  button: { flexGrow: 1 },
});
