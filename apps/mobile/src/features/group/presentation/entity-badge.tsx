import type { ReportFreshness } from '@northing/client';
import { getInitials } from '@northing/design';
import type { ReactNode } from 'react';

import { Badge, type BadgeVariant } from '@/core/components/badge';
import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';

interface EntityBadgeProps {
  readonly name: string;
  readonly freshness: ReportFreshness;
  readonly variant?: BadgeVariant;
}

export function EntityBadge({
  name,
  freshness,
  variant,
}: EntityBadgeProps): ReactNode {
  const { team, stale } = usePalette();
  const isFresh = freshness === 'fresh';
  return (
    <Badge variant={variant} fillColor={isFresh ? team : stale}>
      <Text
        aria-hidden
        allowFontScaling={false}
        variant={variant === 'marker' ? 'label' : 'secondaryStrong'}
        color={isFresh ? 'onAccent' : 'onStale'}
      >
        {getInitials(name)}
      </Text>
    </Badge>
  );
}
