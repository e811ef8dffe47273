import { formatAge } from '@northing/client';
import { spacing } from '@northing/design';
import type { SharedPosition } from '@northing/formats';
import { formatCoordinate } from '@northing/geo';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { ListRow } from '@/core/components/list-row';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useAccount } from '@/features/account/presentation/account-context';
import {
  useObjectsFeature,
  useObjectsState,
} from '@/features/objects/presentation/objects-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  buildPositionPoint,
  findSavedPoint,
  formatFixTime,
} from '../../domain/position-point';

interface PositionProps {
  readonly position: SharedPosition;
}

export function PositionRow({ position }: PositionProps): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const timeText = useTimeSelector((nowMs) => {
    const time = formatFixTime(position);
    const ageMs = nowMs - Date.parse(position.at);
    return ageMs < 0
      ? time
      : t('import.position.age', { time, age: formatAge(ageMs) });
  });

  return (
    <>
      <ListRow
        title={position.name}
        subtitle={`${preventAngleWrapping(formatCoordinate(position, coordFormat))}\n${timeText}`}
        leading={<IconBadge icon={Navigation} color="team" />}
      />
      <PositionActions position={position} />
    </>
  );
}

function PositionActions({ position }: PositionProps): ReactNode {
  const { name, lat, lon, at } = position;
  const isInGroup = Boolean(useAccount()?.group);
  const { addObject } = useObjectsFeature();
  const savedPoint = useObjectsState(({ objectsById }) =>
    findSavedPoint(position, objectsById.values())
  );
  const { submit: savePoint, isPending } = useResultMutation({
    run: () => addObject(buildPositionPoint(position)),
  });

  function showPosition(): void {
    showOnMap({
      bounds: { n: lat, s: lat, e: lon, w: lon },
      selection: savedPoint && { type: 'object', id: savedPoint.id },
    });
  }

  return (
    <View style={styles.actions}>
      {!savedPoint && (
        <Button
          label={t('import.position.save')}
          isPending={isPending}
          onPress={savePoint}
        />
      )}
      <Button
        variant="secondary"
        label={t(savedPoint ? 'import.position.saved' : 'import.position.show')}
        onPress={showPosition}
      />
      {isInGroup && (
        <Button
          variant="secondary"
          label={t('import.position.relay')}
          onPress={() =>
            router.navigate({
              pathname: '/relay-position',
              params: { name, lat, lon, at },
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
