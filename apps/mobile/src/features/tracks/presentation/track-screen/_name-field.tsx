import { MAX_NAME_LENGTH } from '@northing/protocol';
import { type ReactNode, useState } from 'react';

import { TextField } from '@/core/components/text-field';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { parseTrackName, type TrackSummary } from '../../domain/track';
import { useTracksFeature } from '../tracks-context';

/** Saves each valid change, so that leaving the screen loses no text. */
export function NameField({
  track,
}: {
  readonly track: TrackSummary;
}): ReactNode {
  const { toasts } = useCore();
  const { saveTrack } = useTracksFeature();
  const [initialName] = useState(track.name);
  const [text, setText] = useState(track.name);
  const name = parseTrackName(text);

  function handleChange(newText: string): void {
    setText(newText);
    // Erasing the text must not leave its first letter as the stored name.
    const newName = parseTrackName(newText).unwrapOr(initialName);
    toasts.reportFailure(saveTrack({ ...track, name: newName }));
  }

  return (
    <TextField
      label={t('tracks.details.name')}
      value={text}
      error={name.isErr() ? name.error : null}
      maxLength={MAX_NAME_LENGTH}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={handleChange}
    />
  );
}
