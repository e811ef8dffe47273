import type { ReportFreshness } from '@northing/client';
import { getInitials, sizes } from '@northing/design';
import { resolveTrackerIcon } from '@northing/protocol';
import type { ReactNode } from 'react';

import { Badge, type BadgeVariant } from '@/core/components/badge';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';

import { TRACKER_GLYPHS } from './trackers/tracker-glyphs';

interface EntityBadgeProps {
  readonly name: string;
  /** A tracker's icon, which replaces the initials. */
  readonly icon?: string;
  readonly freshness: ReportFreshness;
  readonly variant?: BadgeVariant;
}

export function EntityBadge({
  name,
  icon,
  freshness,
  variant,
}: EntityBadgeProps): ReactNode {
  const { team, stale } = usePalette();
  const isFresh = freshness === 'fresh';
  const color = isFresh ? 'onAccent' : 'onStale';
  return (
    <Badge variant={variant} fillColor={isFresh ? team : stale}>
      {icon === undefined ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          variant={variant === 'marker' ? 'label' : 'secondaryStrong'}
          color={color}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon
          icon={TRACKER_GLYPHS[resolveTrackerIcon(icon)]}
          color={color}
          size={variant === 'marker' ? sizes.smallIcon : sizes.icon}
        />
      )}
    </Badge>
  );
}
