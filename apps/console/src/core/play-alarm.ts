const TONE_FREQUENCIES_HZ = [880, 660, 880, 660, 880, 660];
const TONE_DURATION_SEC = 0.3;

/** A browser mutes this until the user has clicked or typed on the page. */
export function playAlarm(): { readonly stopAlarm: () => void } {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context);
  TONE_FREQUENCIES_HZ.forEach((frequencyHz, index) =>
    oscillator.frequency.setValueAtTime(frequencyHz, index * TONE_DURATION_SEC)
  );
  oscillator
    .connect(new GainNode(context, { gain: 0.3 }))
    .connect(context.destination);
  oscillator.start();
  oscillator.stop(TONE_FREQUENCIES_HZ.length * TONE_DURATION_SEC);
  return { stopAlarm: () => void context.close() };
}
