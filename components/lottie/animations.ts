import level from '@/assets/lottie/burst.json';
import band from '@/assets/lottie/confetti.json';
import top from '@/assets/lottie/starfall.json';

export const ANIMATIONS = { level, band, top };

export type BurstKind = keyof typeof ANIMATIONS;
