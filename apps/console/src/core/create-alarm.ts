const TONE_FREQUENCIES_HZ = [880, 660, 880, 660, 880, 660];
const TONE_DURATION_SEC = 0.3;

/**
 * Returns a function that plays the alarm from its start. A browser mutes it
 * until the user has clicked or typed on the page.
 */
export function createAlarm(): () => void {
  let context: AudioContext | null = null;
  return () => {
    void context?.close();
    context = new AudioContext();
    playTones(context);
  };
}

/** Uses the audio clock, because a hidden tab throttles timers. */
function playTones(context: AudioContext): void {
  const oscillator = new OscillatorNode(context);
  TONE_FREQUENCIES_HZ.forEach((frequencyHz, index) =>
    oscillator.frequency.setValueAtTime(frequencyHz, index * TONE_DURATION_SEC)
  );
  oscillator
    .connect(new GainNode(context, { gain: 0.3 }))
    .connect(context.destination);
  oscillator.start();
  oscillator.stop(TONE_FREQUENCIES_HZ.length * TONE_DURATION_SEC);
}
