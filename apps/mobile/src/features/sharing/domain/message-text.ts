import {
  convertContentToObjects,
  type ExchangeContent,
  type ExchangeObject,
  formatCheckedShareText,
  formatPositionComment,
  formatPositionText,
} from '@northing/formats';

import { t } from '@/core/i18n/translate';
import type { Fix } from '@/features/location/domain/fix';

/** Android passes text to another app in a 1 MB buffer that all calls share. */
export const MAX_OUTGOING_TEXT_LENGTH = 100_000;

export function buildContentText(content: ExchangeContent): string {
  const emergencies = content.objects.filter(
    ({ symbol }) => symbol === 'emergency'
  );
  return [
    formatCheckedShareText(convertContentToObjects(content)),
    ...emergencies.flatMap(buildEmergencyComments),
  ].join('\n');
}

export function buildMailBody(contentText: string): string {
  return contentText.length > MAX_OUTGOING_TEXT_LENGTH
    ? t('share.mail.attachmentOnly')
    : `${t('share.mail.instruction')}\n${contentText}`;
}

interface PositionMessage {
  readonly name: string;
  readonly fix: Fix;
  /** The formatted age of `fix`, or `null` while it is fresh. */
  readonly oldFixAge: string | null;
}

export function buildPositionText({
  name,
  fix,
  oldFixAge,
}: PositionMessage): string {
  const { lat, lon, timeMs, accuracyM } = fix;
  const at = new Date(timeMs).toISOString();
  const text = formatPositionText({ name, at, lat, lon }, accuracyM);
  if (oldFixAge === null) return text;
  return `${text}\n${t('sendPosition.oldFixComment', { age: oldFixAge })}`;
}

/** A rescuer may not have the app, and the note states the age of the position. */
function buildEmergencyComments({ coords, note }: ExchangeObject): string[] {
  return [
    ...coords
      .slice(0, 1)
      .map((position) => formatPositionComment(position, null)),
    ...note
      .split(/[\r\n]+/)
      .map((line) => line.trim())
      .filter(Boolean)
      .map((line) => `# ${line}`),
  ];
}
