/** Returns two characters for an avatar: `Alex Kim` is `AK`, `Mira` is `MI`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const [first = '', second = ''] = words[0] ?? '';
  const [lastInitial = ''] = words.at(-1) ?? '';

  return (first + (words.length > 1 ? lastInitial : second)).toUpperCase();
}
