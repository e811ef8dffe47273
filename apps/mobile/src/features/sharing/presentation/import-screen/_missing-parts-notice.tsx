import MessageSquareDashed from 'lucide-react-native/icons/message-square-dashed';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { t } from '@/core/i18n/translate';

const MAX_LISTED_PART_COUNT = 12;

interface MissingPartsNoticeProps {
  readonly missingParts: readonly number[];
}

export function MissingPartsNotice({
  missingParts,
}: MissingPartsNoticeProps): ReactNode {
  const ellipsis = missingParts.length > MAX_LISTED_PART_COUNT ? '…' : '';
  const numbers =
    missingParts.slice(0, MAX_LISTED_PART_COUNT).join(', ') + ellipsis;
  const textKey =
    missingParts.length === 1 ? 'import.missingPart' : 'import.missingParts';

  return (
    <Notice
      icon={MessageSquareDashed}
      color="warning"
      message={t(textKey, { numbers })}
    />
  );
}
