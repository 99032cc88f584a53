import type { Spot } from '@/styles/scene/drawing';

const COMMAND = /([a-df-z])([^a-df-z]*)/gi;

/** What a command's numbers are in turn: across, down, a radius, or "-" for one that stays. */
const ROLES: Record<string, string> = { H: 'x', V: 'y', A: 'rr---xy' };

/**
 * A path at another place and size, so that it can be joined to others, which a transform would
 * not allow. Its numbers must have spaces between them.
 */
export const movePath = (path: string, [x, y, scale]: Spot) =>
  path.replace(COMMAND, (_, letter: string, numbers: string) => {
    if (!numbers) return letter;
    const absolute = letter.toUpperCase();
    const roles = ROLES[absolute] ?? 'xy';
    const moved = numbers.split(' ').map((number, index) => {
      const role = roles[index % roles.length];
      if (role === '-') return number;
      const origin = letter !== absolute || role === 'r' ? 0 : role === 'x' ? x : y;
      return Math.round((origin + Number(number) * scale) * 100) / 100;
    });
    return letter + moved.join(' ');
  });
